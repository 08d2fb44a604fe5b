import type { Position } from '@domain/geo/position';

import {
  type BackgroundLocation,
  canReadPosition,
  type LocationAccess,
  type LocationGateway,
} from '@/services/device/locationGateway';

import { deviceStore } from './simulatedDevice';

const WALKING_SPEED_METERS_PER_SECOND = 1.3;
const APPROXIMATE_ACCURACY_METERS = 3000;

function readAccess(): LocationAccess {
  const { locationPermission, isLocationPrecise, areLocationServicesEnabled } = deviceStore.getState();
  return {
    permission: locationPermission,
    canAskAgain: locationPermission !== 'denied',
    isPrecise: isLocationPrecise,
    areServicesEnabled: areLocationServicesEnabled,
  };
}

function readPosition(): Position {
  const { position, accuracyMeters, isLocationPrecise } = deviceStore.getState();
  return {
    ...position,
    accuracyMeters: isLocationPrecise ? accuracyMeters : APPROXIMATE_ACCURACY_METERS,
    speedMetersPerSecond: WALKING_SPEED_METERS_PER_SECOND,
    measuredAt: Date.now(),
  };
}

function getCurrentPosition(): Promise<Position> {
  return canReadPosition(readAccess())
    ? Promise.resolve(readPosition())
    : Promise.reject(new Error(`The position is unavailable with access ${JSON.stringify(readAccess())}`));
}

function subscribeToMovement(listener: (position: Position) => void): () => void {
  return deviceStore.subscribe(({ position, accuracyMeters }, previous) => {
    const hasChanged =
      position.lat !== previous.position.lat ||
      position.lon !== previous.position.lon ||
      accuracyMeters !== previous.accuracyMeters;
    if (hasChanged && canReadPosition(readAccess())) {
      listener(readPosition());
    }
  });
}

/** Reports each movement while updates run, on any screen. It raises no geofence event. */
function createSimulatedBackground(): BackgroundLocation {
  const runningTasks = { updates: false, walk: false };

  function setRunning(task: keyof typeof runningTasks, isRunning: boolean): Promise<void> {
    runningTasks[task] = isRunning;
    return Promise.resolve();
  }

  return {
    needsTravelRegion: false,
    setListener(listener) {
      subscribeToMovement((position) => {
        if (runningTasks.updates || runningTasks.walk) {
          listener.onPosition(position).catch(console.warn);
        }
      });
    },
    startGeofencing: () => Promise.resolve(),
    stopGeofencing: () => Promise.resolve(),
    startUpdates: () => setRunning('updates', true),
    stopUpdates: () => setRunning('updates', false),
    startWalkUpdates: () => setRunning('walk', true),
    stopWalkUpdates: () => setRunning('walk', false),
  };
}

export const simulatedLocation: LocationGateway = {
  background: createSimulatedBackground(),

  getAccess: () => Promise.resolve(readAccess()),

  requestForegroundPermission() {
    const { locationPermission, locationPromptAnswer } = deviceStore.getState();
    if (locationPermission === 'undetermined') {
      deviceStore.setState({
        locationPermission: locationPromptAnswer === 'denied' ? 'denied' : 'whileUsing',
      });
    }
    return Promise.resolve();
  },

  requestBackgroundPermission() {
    const { locationPermission, locationPromptAnswer } = deviceStore.getState();
    if (locationPermission === 'whileUsing' && locationPromptAnswer === 'always') {
      deviceStore.setState({ locationPermission: 'always' });
    }
    return Promise.resolve();
  },

  requestServices() {
    deviceStore.setState({ areLocationServicesEnabled: true });
    return Promise.resolve();
  },

  getCurrentPosition,

  async watchPosition(listener) {
    listener(await getCurrentPosition());
    return subscribeToMovement(listener);
  },
};
