import { redZoneSource } from '@/services/content/redZoneSource';
import { getMonitoringStatus, type MonitoringStatus } from '@/services/zoneAlerts/monitoringStatus';

import { usePhoneNow } from '../app/useNow';
import { useContent } from '../content/useContent';
import { useLocationAccess } from '../location/useLocationAccess';
import { useAlertSettings } from './useAlertSettings';
import { useNotificationPermission } from './useNotificationPermission';

const EXPIRY_CHECK_INTERVAL_MS = 15_000;

/** Undefined until the settings and the permissions have been read. */
export function useMonitoringStatus(): MonitoringStatus | undefined {
  const settings = useAlertSettings();
  const { access } = useLocationAccess();
  const { permission: notificationPermission } = useNotificationPermission('zoneAlerts');
  const areZonesMissing = useContent(redZoneSource).status === 'error';
  const now = usePhoneNow(EXPIRY_CHECK_INTERVAL_MS);

  if (settings === undefined || access === undefined || notificationPermission === undefined) {
    return undefined;
  }
  return getMonitoringStatus({ settings, access, notificationPermission, areZonesMissing }, now);
}
