import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { canReadPosition } from '@/services/device/locationGateway';
import { setPosition } from '@/stores/position';

import { useIsForeground } from '../app/useIsForeground';
import { useServices } from '../app/useServices';
import { useLocationAccess } from './useLocationAccess';

/** Keeps the position store up to date while the calling screen is visible. It never prompts. */
export function useWatchPosition(): void {
  const { location } = useServices();
  const { access } = useLocationAccess();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isAllowed = access !== undefined && canReadPosition(access);

  useEffect(() => {
    if (!isAllowed) {
      setPosition(null);
      return;
    }
    if (!isFocused || !isForeground) {
      return;
    }
    const subscription = location.watchPosition(setPosition).catch(console.warn);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [location, isAllowed, isFocused, isForeground]);
}
