import type { ReactNode } from 'react';

import { AlertPermissions } from '@/components/alerts/AlertPermissions';
import { AlertSwitchRow } from '@/components/alerts/AlertSwitchRow';
import { PauseOptions } from '@/components/alerts/PauseOptions';
import { StatusCard } from '@/components/alerts/StatusCard';
import { TestAlertButton } from '@/components/alerts/TestAlertButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMonitoringStatus } from '@/hooks/alerts/useMonitoringStatus';
import { translate } from '@/locales/translate';
import { isActiveStatus } from '@/services/zoneAlerts/monitoringStatus';

export default function AlertSettingsScreen(): ReactNode {
  const status = useMonitoringStatus();

  return (
    <Screen title={translate('alerts.title')}>
      {status === undefined ? (
        <Skeleton cardHeight={120} count={3} />
      ) : (
        <>
          <ListGroup>
            <AlertSwitchRow
              title={translate('alerts.switchTitle')}
              subtitle={translate('alerts.switchHint')}
            />
          </ListGroup>
          <StatusCard status={status} />
          {isActiveStatus(status) && <PauseOptions />}
          <AlertPermissions />
          <TestAlertButton />
        </>
      )}
    </Screen>
  );
}
