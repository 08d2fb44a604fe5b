import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useMonitoringStatus } from '@/hooks/alerts/useMonitoringStatus';
import { translate } from '@/locales/translate';

export function AlertSettingsRow(): ReactNode {
  const status = useMonitoringStatus();
  return (
    <ListRow
      icon="shield-alert-outline"
      tone="red"
      title={translate('alerts.title')}
      subtitle={status && translate(`alerts.status.${status}.title`)}
      onPress={() => router.navigate('/account/alerts')}
    />
  );
}
