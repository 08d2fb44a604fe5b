import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { signUpSchema } from '@domain/accounts/credentials';

import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { signUp } from '@/stores/sessionActions';

import { AccountForm } from './AccountForm';
import { DisplayNameField, EmailField, PasswordField } from './fields';
import { TermsField } from './TermsField';

export function SignUpForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { backend } = useServices();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  return (
    <AccountForm
      schema={signUpSchema}
      initialValues={{ displayName: '', email: initialEmail, password: '', hasAcceptedTerms: false }}
      submitLabel={translate('signIn.signUp.submit')}
      hasDiscardGuard
      onSubmit={({ displayName, email, password }) => signUp(backend, { email, password }, displayName)}
      renderFields={() => (
        <>
          <DisplayNameField
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailRef.current?.focus()}
          />
          <EmailField
            ref={emailRef}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <PasswordField ref={passwordRef} isNew returnKeyType="done" />
          <TermsField />
        </>
      )}
    />
  );
}
