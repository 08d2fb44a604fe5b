import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { AlertEffects } from '@/components/alerts/AlertEffects';
import { CrashScreen } from '@/components/app/CrashScreen';
import { UiProviders } from '@/components/app/UiProviders';
import { useProfileAlertsSync } from '@/hooks/account/useProfileAlertsSync';
import { useIsAppReady } from '@/hooks/app/useIsAppReady';
import { useSyncQueueRunner } from '@/hooks/sync/useSyncQueueRunner';
import { colors } from '@/theme/theme';

export const ErrorBoundary = CrashScreen;

export const unstable_settings = {
  /** Puts the tabs under a screen that a deep link opens, so that going back leads to the map. */
  anchor: '(tabs)',
  /** Replaces only the screen that throws, so that navigation, alerts and the sync queue keep running. */
  screenErrorBoundary: CrashScreen,
};

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.surface } };

export default function RootLayout(): ReactNode {
  useSyncQueueRunner();
  useProfileAlertsSync();
  if (!useIsAppReady()) {
    return null;
  }
  return (
    <UiProviders>
      <StatusBar style="dark" />
      <BackgroundTasks />
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="onboarding" options={{ animation: 'none', gestureEnabled: false }} />
        <Stack.Screen name="search" options={{ animation: 'fade' }} />
        <Stack.Screen name="zones/[zoneId]" options={{ animation: 'none' }} />
      </Stack>
      <AlertEffects />
    </UiProviders>
  );
}
