import type { ReactNode } from 'react';

import { emailInputSchema } from '@domain/accounts/credentials';

import { translate } from '@/locales/translate';

import { AccountForm } from './AccountForm';
import { EmailField } from './fields';

interface EmailRequestFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

/** Asks for the address to send a link to. */
export function EmailRequestForm({ initialEmail, onSubmit }: EmailRequestFormProps): ReactNode {
  return (
    <AccountForm
      schema={emailInputSchema}
      initialValues={{ email: initialEmail }}
      submitLabel={translate('signIn.sendLink')}
      onSubmit={({ email }) => onSubmit(email)}
      renderFields={({ submit }) => <EmailField returnKeyType="send" onSubmitEditing={submit} />}
    />
  );
}
