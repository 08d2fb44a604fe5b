import type { NotificationPreferences } from '@domain/reminders/notificationPreferences';

import { useNotificationPreferences } from '@/stores/notificationPreferences';
import { useUser } from '@/stores/session';

import { useNotificationPermission } from '../alerts/useNotificationPermission';

/** Requires a signed-in user, the preference and the permission. Undefined until the system has answered. */
export function useIsNotificationEnabled(preference: keyof NotificationPreferences): boolean | undefined {
  const isSignedIn = useUser() !== null;
  const isPreferred = useNotificationPreferences((preferences) => preferences[preference]);
  const { permission } = useNotificationPermission('reminders');
  return permission === undefined ? undefined : isSignedIn && isPreferred && permission === 'granted';
}
