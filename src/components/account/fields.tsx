import { type ReactNode, useState } from 'react';

import { MIN_PASSWORD_LENGTH } from '@domain/accounts/credentials';

import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import type { TextFieldProps } from '@/components/ui/TextField';
import { translate } from '@/locales/translate';

type FieldProps = Omit<TextFieldProps, 'label'>;

export function EmailField(props: FieldProps): ReactNode {
  return (
    <FormTextField
      name="email"
      label={translate('signIn.fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS saves and fills a password together with the field that has this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }: FieldProps & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={translate('signIn.fields.password')}
      placeholder={
        isNew ? translate('signIn.fields.passwordHint', { minimum: MIN_PASSWORD_LENGTH }) : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={translate(isVisible ? 'signIn.fields.hidePassword' : 'signIn.fields.showPassword')}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function DisplayNameField(props: FieldProps): ReactNode {
  return (
    <FormTextField
      name="displayName"
      label={translate('signIn.fields.displayName')}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
