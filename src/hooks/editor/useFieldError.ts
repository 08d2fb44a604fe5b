import { useFormikContext } from 'formik';

/** Returns the error of a field that has no blur event, once a save has been attempted. */
export function useFieldError(name: string): string | undefined {
  const { submitCount, getFieldMeta } = useFormikContext();
  return submitCount > 0 ? getFieldMeta(name).error : undefined;
}
