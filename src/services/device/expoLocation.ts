import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { z } from 'zod';

import { defineStoredValue } from '../storage/storedValue';
import { withTimeout } from '../withTimeout';
import { expoBackgroundLocation } from './expoBackgroundLocation';
import type { LocationAccess, LocationGateway } from './locationGateway';
import { toPosition } from './toPosition';

const POSITION_TIMEOUT_MS = 10_000;
const WATCH_DISTANCE_INTERVAL_METERS = 5;

/** iOS shows its "Always" prompt once, but expo-location reports `canAskAgain` again after each launch. */
const storedIsBackgroundPromptUsed = defineStoredValue('isBackgroundLocationPromptUsed', 1, z.boolean());

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled, isBackgroundPromptUsed] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
    storedIsBackgroundPromptUsed.read(),
  ]);
  if (!foreground.granted) {
    const permission = foreground.status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
    return { permission, canAskAgain: foreground.canAskAgain, isPrecise: false, areServicesEnabled };
  }
  return {
    permission: background.granted ? 'always' : 'whileUsing',
    canAskAgain: background.canAskAgain && isBackgroundPromptUsed !== true,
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
    if (Platform.OS === 'ios') {
      await storedIsBackgroundPromptUsed.write(true);
    }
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
