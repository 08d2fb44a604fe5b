import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import portrait from '@assets/illustrations/dog-beagle.webp';
import mailIllustration from '@assets/illustrations/state-mail.webp';

import { EmailRequestForm } from '@/components/account/EmailRequestForm';
import { SignInPage } from '@/components/account/SignInPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useEmailParameter } from '@/hooks/account/useEmailParameter';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { requestPasswordReset } from '@/services/backend/authentication';

export default function ResetPasswordScreen(): ReactNode {
  const { backend } = useServices();
  const initialEmail = useEmailParameter();
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendLink(email: string): Promise<void> {
    await requestPasswordReset(backend, email);
    setRecipient(email);
  }

  if (recipient !== null) {
    return (
      <Screen>
        <EmptyState
          illustration={mailIllustration}
          title={translate('signIn.sentTitle')}
          message={translate('signIn.reset.sentMessage', { email: recipient })}
          action={{ label: translate('signIn.reset.back'), onPress: () => router.dismissTo('/sign-in') }}
        />
      </Screen>
    );
  }
  return (
    <SignInPage
      portrait={portrait}
      title={translate('signIn.reset.title')}
      message={translate('signIn.reset.message')}
    >
      <EmailRequestForm initialEmail={initialEmail} onSubmit={sendLink} />
    </SignInPage>
  );
}
