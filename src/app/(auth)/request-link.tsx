import { type ReactNode, useState } from 'react';

import portrait from '@assets/illustrations/dog-collie.webp';
import { requestMagicLinkContract } from '@domain/accounts/accountContracts';

import { EmailRequestForm } from '@/components/account/EmailRequestForm';
import { MagicLinkSent } from '@/components/account/MagicLinkSent';
import { SignInPage } from '@/components/account/SignInPage';
import { useEmailParameter } from '@/hooks/account/useEmailParameter';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { callFunction } from '@/services/backend/callFunction';

export default function RequestLinkScreen(): ReactNode {
  const { backend } = useServices();
  const initialEmail = useEmailParameter();
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendLink(email: string): Promise<void> {
    await callFunction(backend, requestMagicLinkContract, { email });
    setRecipient(email);
  }

  if (recipient !== null) {
    return <MagicLinkSent email={recipient} onResend={() => sendLink(recipient)} />;
  }
  return (
    <SignInPage
      portrait={portrait}
      title={translate('signIn.link.title')}
      message={translate('signIn.link.message')}
    >
      <EmailRequestForm initialEmail={initialEmail} onSubmit={sendLink} />
    </SignInPage>
  );
}
