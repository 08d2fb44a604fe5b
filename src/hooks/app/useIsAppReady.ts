import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { getSnapshotQuery } from '@/services/content/contentQueries';
import { redZoneSource } from '@/services/content/redZoneSource';
import { placeSource } from '@/services/content/placeSource';
import { queryClient } from '@/services/queryClient';
import { restoreClockOffset } from '@/services/serverClock';
import { loadNotificationPreferences } from '@/stores/notificationPreferences';
import { useSessionStore } from '@/stores/session';
import { loadSettings } from '@/stores/settings';
import { fonts } from '@/theme/theme';

const FONT_SOURCES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  ...Ionicons.font,
};

async function loadStoredData(): Promise<void> {
  await Promise.all([
    loadSettings(),
    loadNotificationPreferences(),
    restoreClockOffset(),
    // With these in memory, the map's first frame has its pins.
    queryClient.prefetchQuery(getSnapshotQuery(placeSource)),
    queryClient.prefetchQuery(getSnapshotQuery(redZoneSource)),
  ]);
}

/** Loads what the first screen needs from the device, never from the network, then hides the splash. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isStoredDataLoaded, setIsStoredDataLoaded] = useState(false);
  const isRestoringSession = useSessionStore((state) => state.isRestoring);
  const isReady = isStoredDataLoaded && !isRestoringSession && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStoredData().then(() => setIsStoredDataLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}
