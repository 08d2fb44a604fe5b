import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { UpdateMode } from '@domain/alerts/updateMode';

import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import type { BackgroundLocation } from './locationGateway';
import { toPosition } from './toPosition';

const GEOFENCE_TASK = 'zone-geofences';
const UPDATE_TASK = 'zone-updates';
/** A task of its own: in the background, Android stops a foreground service only by unregistering its task. */
const WALK_TASK = 'zone-walk';

const UPDATE_OPTIONS: Record<UpdateMode, Location.LocationTaskOptions> = {
  coarse: {
    accuracy: Location.Accuracy.Balanced,
    timeInterval: 60_000,
    distanceInterval: 50,
    pausesUpdatesAutomatically: false,
  },
  // iOS may suspend an app that filters by distance or hides the indicator. It ignores `timeInterval`.
  accurate: {
    accuracy: Location.Accuracy.High,
    timeInterval: 5000,
    distanceInterval: Platform.select({ android: 0 }),
    deferredUpdatesInterval: Platform.select({ ios: 5000 }),
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  },
};

/** Unlike `stopGeofencingAsync`, this works on Android after the background permission is revoked. */
async function stopTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

export const expoBackgroundLocation: BackgroundLocation = {
  needsTravelRegion: Platform.OS === 'android',

  setListener(listener) {
    TaskManager.defineTask(GEOFENCE_TASK, ({ error }) =>
      error ? listener.onGeofenceError() : listener.onGeofenceEvent(),
    );
    for (const taskName of [UPDATE_TASK, WALK_TASK]) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(taskName, async ({ data, error }) => {
        // Only the last position of a batch is current.
        const location = error ? undefined : data.locations.at(-1);
        if (location !== undefined) {
          await listener.onPosition(toPosition(location));
        }
      });
    }
  },

  startGeofencing: (geofences) =>
    Location.startGeofencingAsync(
      GEOFENCE_TASK,
      geofences.map(({ id, lat, lon, radiusMeters }) => ({
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusMeters,
      })),
    ),
  stopGeofencing: () => stopTask(GEOFENCE_TASK),

  startUpdates: (mode) => Location.startLocationUpdatesAsync(UPDATE_TASK, UPDATE_OPTIONS[mode]),
  stopUpdates: () => stopTask(UPDATE_TASK),

  startWalkUpdates: () =>
    Location.startLocationUpdatesAsync(WALK_TASK, {
      ...UPDATE_OPTIONS.accurate,
      activityType: Location.ActivityType.Fitness,
      foregroundService: {
        notificationTitle: translate('alerts.status.walk.title'),
        notificationBody: translate('alerts.walk.serviceBody'),
        notificationColor: colors.danger,
      },
    }),
  stopWalkUpdates: () => stopTask(WALK_TASK),
};
