import { useField } from 'formik';
import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

/** A `TextField` bound to the Formik field `name`. Its error shows once the field has been left or submitted. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
    />
  );
}
