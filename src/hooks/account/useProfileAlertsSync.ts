import { useEffect } from 'react';

import { useAlertSettings } from '@/hooks/alerts/useAlertSettings';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useServices } from '@/hooks/app/useServices';
import { updateProfile } from '@/services/backend/userProfiles';
import { useSessionStore, useUser } from '@/stores/session';

/** Copies the device's alert switch, which guests have too, to the profile's `alertsEnabled`. */
export function useProfileAlertsSync(): void {
  const { backend } = useServices();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const deviceValue = useAlertSettings()?.isEnabled;
  const profileValue = useSessionStore((state) => state.profileAlertsEnabled);

  useEffect(() => {
    const areBothKnown = deviceValue !== undefined && profileValue !== null;
    if (userId !== undefined && isOnline && areBothKnown && deviceValue !== profileValue) {
      updateProfile(backend, userId, { alertsEnabled: deviceValue })
        .then(() => useSessionStore.setState({ profileAlertsEnabled: deviceValue }))
        .catch(console.warn);
    }
  }, [backend, userId, isOnline, deviceValue, profileValue]);
}
