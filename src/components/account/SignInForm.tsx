import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { signInSchema } from '@domain/accounts/credentials';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { signInWithPassword } from '@/stores/sessionActions';
import { spacing } from '@/theme/theme';

import { AccountForm } from './AccountForm';
import { EmailField, PasswordField } from './fields';
import { TextLink } from './TextLink';

export function SignInForm(): ReactNode {
  const { backend } = useServices();
  const passwordRef = useRef<TextInput>(null);
  return (
    <AccountForm
      schema={signInSchema}
      initialValues={{ email: '', password: '' }}
      submitLabel={translate('signIn.password.submit')}
      onSubmit={(credentials) => signInWithPassword(backend, credentials)}
      renderFields={({ values: { email }, submit }) => (
        <>
          <EmailField
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <PasswordField ref={passwordRef} returnKeyType="go" onSubmitEditing={submit} />
          <TextLink
            label={translate('signIn.password.forgotten')}
            style={styles.resetLink}
            onPress={() => router.navigate({ pathname: '/reset-password', params: { email } })}
          />
        </>
      )}
      renderFooter={({ email }) => (
        <>
          <Button
            label={translate('signIn.password.useLink')}
            variant="secondary"
            icon="mail-outline"
            onPress={() => router.navigate({ pathname: '/request-link', params: { email } })}
          />
          <Button
            label={translate('signIn.signUp.title')}
            variant="plain"
            onPress={() => router.navigate({ pathname: '/sign-up', params: { email } })}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
