import type { Geofence } from '@domain/alerts/geofencePlan';
import type { UpdateMode } from '@domain/alerts/updateMode';
import type { Position } from '@domain/geo/position';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  /** False when only the system settings can raise `permission`. */
  canAskAgain: boolean;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** The system keeps the process alive until the returned promise settles. */
export interface BackgroundListener {
  onPosition(position: Position): Promise<void>;
  /** An event implies no movement: each registration and each launch also raises one per geofence. */
  onGeofenceEvent(): Promise<void>;
  /** The system may have dropped the geofences, as Android does when location services are turned off. */
  onGeofenceError(): Promise<void>;
}

/** Monitoring that outlives the screens. Stopping what is not running does nothing. */
export interface BackgroundLocation {
  /** True where the system throttles background updates, and accepts more than 20 geofences. */
  needsTravelRegion: boolean;
  /** Must be called while the entry point loads, since a headless launch renders nothing. */
  setListener(listener: BackgroundListener): void;
  /** Replaces all geofences. `geofences` must not be empty. */
  startGeofencing(geofences: Geofence[]): Promise<void>;
  stopGeofencing(): Promise<void>;
  startUpdates(mode: UpdateMode): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Starts unthrottled updates with the "while using" permission. Android rejects it in the background. */
  startWalkUpdates(): Promise<void>;
  stopWalkUpdates(): Promise<void>;
}

export interface LocationGateway {
  background: BackgroundLocation;
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Leads the user to the system's location switch. */
  requestServices(): Promise<void>;
  /** Rejects when no position is available in time. */
  getCurrentPosition(): Promise<Position>;
  /** Calls `listener` with the first position and then on movement. Resolves to the unsubscribe function. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
}

export function hasForegroundPermission(
  permission: LocationAccess['permission'] | undefined,
): permission is 'whileUsing' | 'always' {
  return permission === 'whileUsing' || permission === 'always';
}

export function canReadPosition({ permission, areServicesEnabled }: LocationAccess): boolean {
  return areServicesEnabled && hasForegroundPermission(permission);
}
