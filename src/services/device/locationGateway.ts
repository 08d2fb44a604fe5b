import type { Position } from '@domain/geo/position';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  /** False when only the system settings can raise `permission`. */
  canAskAgain: boolean;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface LocationGateway {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Rejects when no position is available in time. */
  getCurrentPosition(): Promise<Position>;
  /** Calls `listener` with the first position and then on movement. Resolves to the unsubscribe function. */
  watchPosition(listener: (position: Position) => void): Promise<() => void>;
}

export function canReadPosition({ permission, areServicesEnabled }: LocationAccess): boolean {
  return areServicesEnabled && (permission === 'whileUsing' || permission === 'always');
}
