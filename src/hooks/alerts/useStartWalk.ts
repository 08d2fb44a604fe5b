import { useMutation } from '@tanstack/react-query';

import { createTwoHourPeriod } from '@domain/alerts/alertSettings';

import { translate } from '@/locales/translate';
import { playSuccessHaptic } from '@/services/device/haptics';
import { showErrorToast, showToast } from '@/stores/toast';

import { refreshAlertSettings } from './useAlertSettings';
import { useZoneMonitor } from './useZoneMonitor';

export function useStartWalk(): { startWalk: () => void; isPending: boolean } {
  const zoneMonitor = useZoneMonitor();
  const { mutate, isPending } = useMutation({
    mutationFn: () => zoneMonitor.updateSettings({ walk: createTwoHourPeriod(Date.now()) }),
    onSuccess() {
      playSuccessHaptic();
      showToast(translate('alerts.walk.started'));
    },
    onError: () => showErrorToast(translate('alerts.walk.failed')),
    onSettled: refreshAlertSettings,
  });
  return { startWalk: mutate, isPending };
}
