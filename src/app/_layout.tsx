import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useDeferredValue } from 'react';

import { AlertEffects } from '@/components/alerts/AlertEffects';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { CrashScreen } from '@/components/app/CrashScreen';
import { STACK_SCREEN_OPTIONS } from '@/components/app/stackScreenOptions';
import { UiProviders } from '@/components/app/UiProviders';
import { useProfileAlertsSync } from '@/hooks/account/useProfileAlertsSync';
import { useIsAppReady } from '@/hooks/app/useIsAppReady';
import { useSyncQueueRunner } from '@/hooks/sync/useSyncQueueRunner';

export const ErrorBoundary = CrashScreen;

export const unstable_settings = {
  /** Puts the tabs under a screen that a deep link opens, so that going back leads to the map. */
  anchor: '(tabs)',
  /** Replaces only the screen that throws, so that navigation, alerts and the sync queue keep running. */
  screenErrorBoundary: CrashScreen,
};

export default function RootLayout(): ReactNode {
  useSyncQueueRunner();
  useProfileAlertsSync();
  const isReady = useIsAppReady();
  const isFirstScreenRendered = useDeferredValue(isReady);
  if (!isReady) {
    return null;
  }
  return (
    <UiProviders>
      <StatusBar style="dark" />
      {isFirstScreenRendered && <BackgroundTasks />}
      <Stack screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="onboarding" options={{ animation: 'none', gestureEnabled: false }} />
        <Stack.Screen name="search" options={{ animation: 'fade' }} />
        <Stack.Screen name="zones/[zoneId]" options={{ animation: 'none' }} />
      </Stack>
      {isFirstScreenRendered && <AlertEffects />}
    </UiProviders>
  );
}
