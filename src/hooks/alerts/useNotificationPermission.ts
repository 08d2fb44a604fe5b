import { useQuery } from '@tanstack/react-query';

import type { NotificationChannel, NotificationPermission } from '@/services/device/pushGateway';
import { queryClient } from '@/services/queryClient';

import { useServices } from '../app/useServices';

const PERMISSION_QUERY_KEY = ['device', 'notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, or opens the system settings once it can no longer be shown. */
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, since it can change in the system settings. */
export function useNotificationPermission(channel?: NotificationChannel): NotificationPermissionState {
  const { push, openSystemSettings } = useServices();
  const { data: permission } = useQuery({
    queryKey: [...PERMISSION_QUERY_KEY, channel],
    queryFn: () => push.getPermission(channel),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    await (permission === 'denied' ? openSystemSettings() : push.register());
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  }

  return { permission, requestPermission };
}
