import { Platform } from 'react-native';

import { getDistanceMeters } from '@domain/geo/coordinates';

import { getPoint } from './geometry';

// A fake of expo-location and expo-task-manager, with the behaviour of their native code.

const { Accuracy, ActivityType, GeofencingEventType, PermissionStatus } = jest.requireActual('expo-location');

const REGION_LIMITS = { ios: 20, android: 100 };

const executors = new Map();

/** The state of the operating system, which outlives the app's process. */
export const system = {};

export function resetSystem() {
  executors.clear();
  Object.assign(system, {
    permission: 'always',
    isPrecise: true,
    areServicesEnabled: true,
    isAppInForeground: false,
    areUpdatesRefused: false,
    coords: null,
    /** The options of each registered task, by name. */
    tasks: new Map(),
    pendingEvents: [],
  });
}

export function setSystemPosition(eastMeters, { accuracy = 10, speed = 1.3 } = {}) {
  const { lat, lon } = getPoint(eastMeters);
  system.coords = { latitude: lat, longitude: lon, accuracy, speed };
}

export function getRegions() {
  return system.tasks.get('zone-geofences')?.regions ?? [];
}

export function runTask(taskName, data, error = null) {
  return executors.get(taskName)({ data, error });
}

export function sendEnterEvent() {
  return runTask('zone-geofences', { eventType: GeofencingEventType.Enter, region: getRegions()[0] });
}

/** Delivers the current position to a location task, if it is registered. */
export async function sendPositionUpdate(taskName = 'zone-updates') {
  if (system.tasks.has(taskName)) {
    await runTask(taskName, { locations: [{ coords: system.coords, timestamp: Date.now() }] });
  }
}

/** Delivers the event that each region raises after a registration. */
export async function sendInitialEvents() {
  for (const event of system.pendingEvents.splice(0)) {
    await runTask('zone-geofences', event);
  }
}

function toInitialEvent(region) {
  const center = { lat: region.latitude, lon: region.longitude };
  const { latitude: lat, longitude: lon } = system.coords;
  const isInside = getDistanceMeters(center, { lat, lon }) <= region.radius;
  return { region, eventType: isInside ? GeofencingEventType.Enter : GeofencingEventType.Exit };
}

function toPermissionResponse(granted) {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  const details = {
    ios: { accuracy: system.isPrecise ? 'full' : 'reduced' },
    android: { accuracy: system.isPrecise ? 'fine' : 'coarse' },
  };
  return { granted, status, canAskAgain: granted, [Platform.OS]: details[Platform.OS] };
}

export const fakeExpoLocation = {
  Accuracy,
  ActivityType,
  PermissionStatus,
  getForegroundPermissionsAsync: async () => toPermissionResponse(system.permission !== 'denied'),
  getBackgroundPermissionsAsync: async () => ({
    ...toPermissionResponse(system.permission === 'always'),
    canAskAgain: true,
  }),
  requestBackgroundPermissionsAsync: async () => toPermissionResponse(system.permission === 'always'),
  hasServicesEnabledAsync: async () => system.areServicesEnabled,

  getCurrentPositionAsync: jest.fn(() =>
    system.coords === null
      ? new Promise(() => undefined)
      : Promise.resolve({ coords: system.coords, timestamp: Date.now() }),
  ),

  startGeofencingAsync: jest.fn(async (taskName, regions) => {
    if (
      system.permission !== 'always' ||
      regions.length === 0 ||
      regions.length > REGION_LIMITS[Platform.OS]
    ) {
      throw new Error(`Refused ${regions.length} regions with permission ${system.permission}`);
    }
    system.tasks.set(taskName, { regions });
    system.pendingEvents.push(...regions.map(toInitialEvent));
  }),

  startLocationUpdatesAsync: jest.fn(async (taskName, options) => {
    const isAllowedOnAndroid = options.foregroundService
      ? system.isAppInForeground
      : system.permission === 'always';
    if (system.areUpdatesRefused || (Platform.OS === 'android' && !isAllowedOnAndroid)) {
      throw new Error(`Refused location updates for task ${taskName}`);
    }
    system.tasks.set(taskName, options);
  }),
};

export const fakeTaskManager = {
  defineTask: (taskName, executor) => executors.set(taskName, executor),
  isTaskRegisteredAsync: async (taskName) => system.tasks.has(taskName),
  async unregisterTaskAsync(taskName) {
    if (!system.tasks.delete(taskName)) {
      throw new Error(`Task ${taskName} is not registered`);
    }
  },
};
