import { cityConfig } from '@domain/cityConfig';

const GRANTED_ACCESS = {
  permission: 'whileUsing',
  canAskAgain: true,
  isPrecise: true,
  areServicesEnabled: true,
};

/** Returns a `LocationGateway` whose prompts the user answers with `promptAnswer` at most. */
export function createFakeLocation({
  access = {},
  coordinates = cityConfig.center,
  promptAnswer = 'always',
} = {}) {
  const state = { access: { ...GRANTED_ACCESS, ...access }, coordinates };
  const listeners = new Set();
  const getPosition = () => ({
    ...state.coordinates,
    accuracyMeters: 5,
    speedMetersPerSecond: 1,
    measuredAt: Date.now(),
  });

  function setAccess(changes) {
    state.access = { ...state.access, ...changes };
  }

  return {
    background: {
      needsTravelRegion: false,
      setListener: jest.fn(),
      startGeofencing: jest.fn(async () => undefined),
      stopGeofencing: jest.fn(async () => undefined),
      startUpdates: jest.fn(async () => undefined),
      stopUpdates: jest.fn(async () => undefined),
      startWalkUpdates: jest.fn(async () => undefined),
      stopWalkUpdates: jest.fn(async () => undefined),
    },
    setAccess,
    moveTo(nextCoordinates) {
      state.coordinates = nextCoordinates;
      listeners.forEach((listener) => listener(getPosition()));
    },
    getAccess: async () => state.access,
    requestForegroundPermission: jest.fn(async () =>
      setAccess({ permission: promptAnswer === 'denied' ? 'denied' : 'whileUsing' }),
    ),
    requestBackgroundPermission: jest.fn(async () => setAccess({ permission: promptAnswer })),
    requestServices: async () => setAccess({ areServicesEnabled: true }),
    getCurrentPosition: async () => getPosition(),
    async watchPosition(listener) {
      listeners.add(listener);
      listener(getPosition());
      return () => listeners.delete(listener);
    },
  };
}
