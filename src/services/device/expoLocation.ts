import * as Location from 'expo-location';

import type { Position } from '@domain/geo/position';

import { withTimeout } from '../withTimeout';
import type { LocationAccess, LocationGateway } from './locationGateway';

const POSITION_TIMEOUT_MS = 10_000;
const WATCH_DISTANCE_INTERVAL_METERS = 5;

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy ?? Infinity,
    // iOS reports an unknown speed as -1.
    speedMetersPerSecond: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    measuredAt: timestamp,
  };
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    const permission = foreground.status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
    return { permission, canAskAgain: foreground.canAskAgain, isPrecise: false, areServicesEnabled };
  }
  return {
    permission: background.granted ? 'always' : 'whileUsing',
    canAskAgain: background.canAskAgain,
    isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
    areServicesEnabled,
  };
}

export const expoLocation: LocationGateway = {
  getAccess,

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async getCurrentPosition() {
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return toPosition(await withTimeout(Location.getCurrentPositionAsync(options), POSITION_TIMEOUT_MS));
  },

  async watchPosition(listener) {
    const options = {
      accuracy: Location.Accuracy.High,
      distanceInterval: WATCH_DISTANCE_INTERVAL_METERS,
      mayShowUserSettingsDialog: false,
    };
    const subscription = await Location.watchPositionAsync(options, (location) =>
      listener(toPosition(location)),
    );
    return () => subscription.remove();
  },
};
