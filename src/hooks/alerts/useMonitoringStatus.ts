import { getMonitoringStatus, type MonitoringStatus } from '@/services/zoneAlerts/monitoringStatus';

import { useNow } from '../app/useNow';
import { useLocationAccess } from '../location/useLocationAccess';
import { useRedZones } from '../zones/useRedZones';
import { useAlertSettings } from './useAlertSettings';
import { useNotificationPermission } from './useNotificationPermission';

const EXPIRY_CHECK_INTERVAL_MS = 15_000;

/** Undefined until the settings and the permissions have been read. */
export function useMonitoringStatus(): MonitoringStatus | undefined {
  const settings = useAlertSettings();
  const { access } = useLocationAccess();
  const { permission: notificationPermission } = useNotificationPermission();
  const areZonesMissing = useRedZones().status === 'error';
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);

  if (settings === undefined || access === undefined || notificationPermission === undefined) {
    return undefined;
  }
  return getMonitoringStatus({ settings, access, notificationPermission, areZonesMissing }, now);
}
