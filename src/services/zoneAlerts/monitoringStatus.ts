import { type AlertSettings, isPeriodActive } from '@domain/alerts/alertSettings';

import type { LocationAccess } from '../device/locationGateway';
import type { NotificationPermission } from '../device/pushGateway';

const OFF_STATUSES = [
  'disabled',
  'servicesDisabled',
  'locationDenied',
  'locationApproximate',
  'notificationsDenied',
  'zonesMissing',
] as const;

export type OffStatus = (typeof OFF_STATUSES)[number];
export type MonitoringStatus = OffStatus | 'paused' | 'whileUsing' | 'always' | 'walk';

export interface MonitoringConditions {
  settings: AlertSettings;
  access: LocationAccess;
  notificationPermission: NotificationPermission;
  areZonesMissing: boolean;
}

export function isOffStatus(status: MonitoringStatus): status is OffStatus {
  return OFF_STATUSES.some((offStatus) => offStatus === status);
}

export function isActiveStatus(status: MonitoringStatus): boolean {
  return status !== 'paused' && !isOffStatus(status);
}

export function canStartWalk(status: MonitoringStatus): boolean {
  return status === 'always' || status === 'whileUsing';
}

/** When several conditions prevent alerts, returns the one to resolve first. */
export function getMonitoringStatus(
  { settings, access, notificationPermission, areZonesMissing }: MonitoringConditions,
  now: number,
): MonitoringStatus {
  if (!settings.isEnabled) {
    return 'disabled';
  }
  // iOS reports the permission as denied while location services are off.
  if (!access.areServicesEnabled) {
    return 'servicesDisabled';
  }
  if (access.permission === 'undetermined' || access.permission === 'denied') {
    return 'locationDenied';
  }
  if (!access.isPrecise) {
    return 'locationApproximate';
  }
  if (notificationPermission !== 'granted') {
    return 'notificationsDenied';
  }
  if (areZonesMissing) {
    return 'zonesMissing';
  }
  if (isPeriodActive(settings.pause, now)) {
    return 'paused';
  }
  return isPeriodActive(settings.walk, now) ? 'walk' : access.permission;
}
