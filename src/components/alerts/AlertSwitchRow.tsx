import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateAlertSettings } from '@/hooks/alerts/useAlertSettings';
import { useMonitoringStatus } from '@/hooks/alerts/useMonitoringStatus';
import { translate } from '@/locales/translate';

/** `subtitle` defaults to the monitoring status. */
export function AlertSwitchRow({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const status = useMonitoringStatus();
  const updateSettings = useUpdateAlertSettings();
  return (
    <SwitchRow
      icon="shield-alert-outline"
      tone="red"
      title={title}
      subtitle={subtitle ?? (status && translate(`alerts.status.${status}.title`))}
      isOn={status !== 'disabled'}
      onChange={(isEnabled) => updateSettings({ isEnabled, pause: null, walk: null })}
    />
  );
}
