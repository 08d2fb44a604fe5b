import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { PermissionRow } from '@/components/ui/PermissionRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useStatusRemedy } from '@/hooks/alerts/useStatusRemedy';
import { useLocationAccess } from '@/hooks/location/useLocationAccess';
import { translate } from '@/locales/translate';
import { hasForegroundPermission } from '@/services/device/locationGateway';

export function AlertPermissions(): ReactNode {
  const { access } = useLocationAccess();
  const { permission: notificationPermission = 'undetermined' } = useNotificationPermission('zoneAlerts');
  const { applyRemedy } = useStatusRemedy();
  const hasLocationPermission = hasForegroundPermission(access?.permission);

  return (
    <>
      <SectionTitle title={translate('alerts.permissions.title')} />
      <ListGroup>
        <PermissionRow
          icon="navigate-outline"
          tone="blue"
          title={translate('alerts.permissions.location')}
          subtitle={translate('alerts.permissions.locationHint')}
          status={hasLocationPermission && access.isPrecise ? 'granted' : 'undetermined'}
          onRequest={() => applyRemedy(hasLocationPermission ? 'locationApproximate' : 'locationDenied')}
        />
        <PermissionRow
          icon="shield-checkmark-outline"
          tone="green"
          title={translate('alerts.permissions.background')}
          subtitle={translate('alerts.permissions.backgroundHint')}
          status={access?.permission === 'always' ? 'granted' : 'undetermined'}
          onRequest={hasLocationPermission ? () => applyRemedy('whileUsing') : undefined}
        />
        <PermissionRow
          icon="notifications-outline"
          tone="red"
          title={translate('alerts.permissions.notifications')}
          subtitle={translate('alerts.permissions.notificationsHint')}
          status={notificationPermission}
          onRequest={() => applyRemedy('notificationsDenied')}
        />
      </ListGroup>
    </>
  );
}
