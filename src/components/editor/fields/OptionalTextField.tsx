import { useField } from 'formik';
import { type ReactNode, useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { translate } from '@/locales/translate';

interface OptionalTextFieldProps extends TextFieldProps {
  name: string;
  parseText?: (trimmedText: string) => string | number;
}

/** Shows the text as typed, and gives the form its parsed value, or null when it is blank. */
export function OptionalTextField({ name, parseText = String, ...props }: OptionalTextFieldProps): ReactNode {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string | number | null>(name);
  const [text, setText] = useState(String(value ?? ''));

  function handleChange(nextText: string): void {
    setText(nextText);
    void setValue(nextText.trim() === '' ? null : parseText(nextText.trim()));
  }

  return (
    <TextField
      {...props}
      autoCorrect={false}
      value={text}
      error={touched ? error : undefined}
      onChangeText={handleChange}
      onBlur={() => void setTouched(true)}
    />
  );
}

export function PhoneField(): ReactNode {
  return <OptionalTextField name="phone" label={translate('editor.fields.phone')} inputMode="tel" />;
}

export function SourceUrlField(): ReactNode {
  return (
    <OptionalTextField
      name="sourceUrl"
      label={translate('editor.fields.sourceUrl')}
      inputMode="url"
      autoCapitalize="none"
    />
  );
}
