/** A picker that is open while it is mounted. Dates are read and written through their local fields. */
export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
