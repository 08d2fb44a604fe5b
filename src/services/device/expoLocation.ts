import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { withTimeout } from '../withTimeout';
import { expoBackgroundLocation } from './expoBackgroundLocation';
import type { LocationAccess, LocationGateway } from './locationGateway';
import { toPosition } from './toPosition';

const POSITION_TIMEOUT_MS = 10_000;
const WATCH_DISTANCE_INTERVAL_METERS = 5;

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
  background: expoBackgroundLocation,
  getAccess,

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async requestServices() {
    if (Platform.OS === 'android') {
      // The dialog rejects when the user declines, which `getAccess` then reports.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    } else {
      await openSettings();
    }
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
