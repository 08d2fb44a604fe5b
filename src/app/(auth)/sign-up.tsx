import type { ReactNode } from 'react';

import portrait from '@assets/illustrations/dog-terrier.webp';

import { SignInPage } from '@/components/account/SignInPage';
import { SignUpForm } from '@/components/account/SignUpForm';
import { useEmailParameter } from '@/hooks/account/useEmailParameter';
import { translate } from '@/locales/translate';

export default function SignUpScreen(): ReactNode {
  const initialEmail = useEmailParameter();
  return (
    <SignInPage
      portrait={portrait}
      title={translate('signIn.signUp.title')}
      message={translate('signIn.nameVisibility')}
    >
      <SignUpForm initialEmail={initialEmail} />
    </SignInPage>
  );
}
