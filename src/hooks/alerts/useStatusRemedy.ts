import { useMutation } from '@tanstack/react-query';

import { refreshContent } from '@/services/content/contentQueries';
import { redZoneSource } from '@/services/content/redZoneSource';
import { queryClient } from '@/services/queryClient';
import type { MonitoringStatus } from '@/services/zoneAlerts/monitoringStatus';
import { showToastForError } from '@/stores/toast';

import { useServices } from '../app/useServices';
import { useLocationAccess } from '../location/useLocationAccess';
import { useNotificationPermission } from './useNotificationPermission';
import { useZoneMonitor } from './useZoneMonitor';

export type RemediableStatus = Exclude<MonitoringStatus, 'always'>;

/** Returns the action that resolves each status. */
export function useStatusRemedy(): { applyRemedy: (status: RemediableStatus) => void; isPending: boolean } {
  const { location, openSystemSettings } = useServices();
  const zoneMonitor = useZoneMonitor();
  const { requestAccess } = useLocationAccess();
  const { requestPermission } = useNotificationPermission('zoneAlerts');

  const remedies: Record<RemediableStatus, () => Promise<unknown>> = {
    disabled: () => zoneMonitor.updateSettings({ isEnabled: true }),
    paused: () => zoneMonitor.updateSettings({ pause: null }),
    walk: () => zoneMonitor.updateSettings({ walk: null }),
    servicesDisabled: () => location.requestServices(),
    locationDenied: () => requestAccess('whileUsing'),
    locationApproximate: openSystemSettings,
    whileUsing: () => requestAccess('always'),
    notificationsDenied: requestPermission,
    zonesMissing: () => refreshContent(redZoneSource),
  };

  const { mutate, isPending } = useMutation({
    mutationFn: (status: RemediableStatus) => remedies[status](),
    onError: showToastForError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['device'] }),
  });
  return { applyRemedy: mutate, isPending };
}
