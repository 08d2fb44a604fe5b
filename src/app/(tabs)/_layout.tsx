import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/app/FloatingTabBar';
import { useFriendsBadge } from '@/hooks/friends/useFriendsBadge';
import { useSettingsStore } from '@/stores/settings';
import { colors } from '@/theme/theme';

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.surface } };

export default function TabsLayout(): ReactNode {
  const hasCompletedOnboarding = useSettingsStore((state) => state.hasCompletedOnboarding);
  const friendsBadge = useFriendsBadge();

  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="friends" options={{ tabBarBadge: friendsBadge }} />
    </Tabs>
  );
}
