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
    getCurrentPosition: async () => getPosition(),
    async watchPosition(listener) {
      listeners.add(listener);
      listener(getPosition());
      return () => listeners.delete(listener);
    },
  };
}
