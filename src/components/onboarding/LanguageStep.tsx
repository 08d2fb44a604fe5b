import type { ReactNode } from 'react';

import cover from '@assets/illustrations/cover-welcome.webp';
import { cityConfig } from '@domain/cityConfig';

import { LanguageChoice } from '@/components/app/LanguageChoice';
import { translate } from '@/locales/translate';

import { OnboardingPage, type OnboardingStepProps } from './OnboardingPage';

export function LanguageStep(props: OnboardingStepProps): ReactNode {
  return (
    <OnboardingPage
      {...props}
      cover={cover}
      coverFocus="98%"
      title={translate('onboarding.welcome.title', { city: cityConfig.name })}
      message={translate('onboarding.welcome.message')}
    >
      <LanguageChoice />
    </OnboardingPage>
  );
}
