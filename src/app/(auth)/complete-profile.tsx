import { router } from 'expo-router';
import type { ReactNode } from 'react';

import portrait from '@assets/illustrations/dog-shiba.webp';
import { newProfileSchema } from '@domain/accounts/credentials';

import { AccountForm } from '@/components/account/AccountForm';
import { DisplayNameField } from '@/components/account/fields';
import { SignInPage } from '@/components/account/SignInPage';
import { TermsField } from '@/components/account/TermsField';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { completeProfile, signOut } from '@/stores/sessionActions';

export default function CompleteProfileScreen(): ReactNode {
  const { backend } = useServices();

  function switchAccount(): void {
    signOut(backend);
    router.dismissTo('/sign-in');
  }

  return (
    <SignInPage
      portrait={portrait}
      title={translate('signIn.profile.title')}
      message={translate('signIn.nameVisibility')}
    >
      <AccountForm
        schema={newProfileSchema}
        initialValues={{ displayName: '', hasAcceptedTerms: false }}
        submitLabel={translate('signIn.profile.submit')}
        onSubmit={({ displayName }) => completeProfile(backend, displayName)}
        renderFields={() => (
          <>
            <DisplayNameField returnKeyType="done" />
            <TermsField />
          </>
        )}
      />
      <Button label={translate('signIn.profile.switchAccount')} variant="plain" onPress={switchAccount} />
    </SignInPage>
  );
}
