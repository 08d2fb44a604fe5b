import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/device/pushGateway';

import { useServices } from '../app/useServices';

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, or opens the system settings once it can no longer be shown. */
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, since it can change in the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { push, openSystemSettings } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['device', 'notificationPermission'],
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    await (permission === 'denied' ? openSystemSettings() : push.register());
    await refetch();
  }

  return { permission, requestPermission };
}
