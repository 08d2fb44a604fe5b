import type { ReactNode } from 'react';

import portrait from '@assets/illustrations/dog-golden.webp';

import { SignInForm } from '@/components/account/SignInForm';
import { SignInPage } from '@/components/account/SignInPage';
import { translate } from '@/locales/translate';

export default function SignInScreen(): ReactNode {
  return (
    <SignInPage
      portrait={portrait}
      title={translate('signIn.password.title')}
      message={translate('signIn.benefits')}
    >
      <SignInForm />
    </SignInPage>
  );
}
