import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import cover from '@assets/illustrations/cover-account.webp';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { translate } from '@/locales/translate';
import { useSessionStore, useUser } from '@/stores/session';

import { OnboardingPage, type OnboardingStepProps } from './OnboardingPage';

export function AccountStep(props: OnboardingStepProps): ReactNode {
  const user = useUser();

  function openAccountScreen(href: Href): void {
    useSessionStore.setState({ interruptedAction: props.onComplete });
    router.navigate(href);
  }

  return (
    <OnboardingPage
      {...props}
      cover={cover}
      title={translate('signIn.onboarding.title')}
      message={translate('signIn.benefits')}
      action={
        user === null
          ? {
              label: translate('signIn.onboarding.skip'),
              variant: 'plain',
              isSmall: true,
              trailingIcon: undefined,
            }
          : undefined
      }
    >
      {user === null ? (
        <>
          <Button label={translate('signIn.signUp.title')} onPress={() => openAccountScreen('/sign-up')} />
          <Button
            label={translate('signIn.open')}
            variant="secondary"
            onPress={() => openAccountScreen('/sign-in')}
          />
        </>
      ) : (
        <Notice icon="checkmark-circle-outline" tone="green" title={user.displayName} message={user.email} />
      )}
    </OnboardingPage>
  );
}
