import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AccountStep } from '@/components/onboarding/AccountStep';
import { AlertsStep } from '@/components/onboarding/AlertsStep';
import { LanguageStep } from '@/components/onboarding/LanguageStep';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { useBackButton } from '@/hooks/app/useBackButton';
import { updateSettings } from '@/stores/settings';

const STEPS = [LanguageStep, LocationStep, AlertsStep, AccountStep];

export default function OnboardingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const isFocused = useIsFocused();
  useBackButton(() => setStepIndex(stepIndex - 1), isFocused && stepIndex > 0);

  function completeStep(): void {
    if (stepIndex < STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      updateSettings({ hasCompletedOnboarding: true });
      router.dismissTo('/');
    }
  }

  const Step = STEPS[stepIndex] ?? LanguageStep;
  return <Step stepIndex={stepIndex} stepCount={STEPS.length} onComplete={completeStep} />;
}
