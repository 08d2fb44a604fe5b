import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import type { DateTimeInputProps } from '@/services/device/dateTimeInputProps';

import { SelectField } from './SelectField';

const DISPLAY_PATTERNS = { date: 'dd.MM.yyyy', time: "H\u00a0'h'\u00a0mm" };

interface DateFieldProps extends Pick<DateTimeInputProps, 'label' | 'minimumDate' | 'maximumDate'> {
  mode?: DateTimeInputProps['mode'];
  /** Read and written through its local fields: convert an instant with `toCityTime` and `fromCityTime`. */
  value: Date | null;
  /** Where the picker opens while `value` is null. Defaults to now. */
  initialValue?: Date;
  error?: string;
  onChange: (value: Date) => void;
}

/** A field that opens the platform's date or time picker. */
export function DateField({
  mode = 'date',
  value,
  initialValue,
  error,
  onChange,
  ...inputProps
}: DateFieldProps): ReactNode {
  const { DateTimeInput } = useServices();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(value ?? initialValue ?? new Date());
  }

  function confirmValue(nextValue: Date): void {
    setPickerValue(null);
    onChange(nextValue);
  }

  return (
    <>
      <SelectField
        label={inputProps.label}
        value={value === null ? '' : lightFormat(value, DISPLAY_PATTERNS[mode])}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        error={error}
        onPress={openPicker}
      />
      {pickerValue !== null && (
        <DateTimeInput
          {...inputProps}
          mode={mode}
          value={pickerValue}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
