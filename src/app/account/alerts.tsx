import type { ReactNode } from 'react';

import { AlertPermissions } from '@/components/alerts/AlertPermissions';
import { PauseOptions } from '@/components/alerts/PauseOptions';
import { StatusCard } from '@/components/alerts/StatusCard';
import { TestAlertButton } from '@/components/alerts/TestAlertButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateAlertSettings } from '@/hooks/alerts/useAlertSettings';
import { useMonitoringStatus } from '@/hooks/alerts/useMonitoringStatus';
import { translate } from '@/locales/translate';
import { isActiveStatus } from '@/services/zoneAlerts/monitoringStatus';

export default function AlertSettingsScreen(): ReactNode {
  const status = useMonitoringStatus();
  const updateSettings = useUpdateAlertSettings();

  return (
    <Screen title={translate('alerts.title')}>
      {status === undefined ? (
        <Skeleton cardHeight={120} count={3} />
      ) : (
        <>
          <ListGroup>
            <SwitchRow
              icon="shield-alert-outline"
              tone="red"
              title={translate('alerts.switchTitle')}
              subtitle={translate('alerts.switchHint')}
              isOn={status !== 'disabled'}
              onChange={(isEnabled) => updateSettings({ isEnabled, pause: null, walk: null })}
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
