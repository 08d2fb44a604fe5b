import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useMonitoringStatus } from '@/hooks/alerts/useMonitoringStatus';
import { useStatusRemedy } from '@/hooks/alerts/useStatusRemedy';
import { translate } from '@/locales/translate';
import { isOffStatus } from '@/services/zoneAlerts/monitoringStatus';

import { getStatusAppearance } from './statusAppearance';

export function AlertsOffBanner(): ReactNode {
  const status = useMonitoringStatus();
  const { applyRemedy, isPending } = useStatusRemedy();

  // The map shows its own notice, with a retry, when the zones are missing.
  if (status === undefined || !isOffStatus(status) || status === 'zonesMissing') {
    return null;
  }
  return (
    <Notice
      {...getStatusAppearance(status)}
      title={translate('alerts.offTitle')}
      message={translate(`alerts.status.${status}.message`)}
      actionLabel={translate('common.permission.enable')}
      onPress={() => !isPending && applyRemedy(status)}
    />
  );
}
