import { inMemoryPersistence } from 'firebase/auth';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesProvider } from '@/components/app/ServicesProvider';
import { createPhoneServices } from '@/createPhoneServices';
import { ZoneMonitorContext } from '@/hooks/alerts/useZoneMonitor';
import { createZoneMonitor } from '@/services/zoneAlerts/zoneMonitor';
import { useSessionStore } from '@/stores/session';
import { updateSettings } from '@/stores/settings';

import { createEmulatorBackend } from '../../dev/backend/createEmulatorBackend';
import { createFakePush } from '../../dev/fakePush';
import { createFakeLocation } from './fakeLocation';
import { setServerContent, setServerReachable } from './fakeServer';

jest.mock('@/services/device/tileCache', () => ({ prepareTileCache: () => 'file:///cache/tiles/test' }));

const TILE_SOURCE = { urlTemplate: 'https://tiles.example.org/{z}/{x}/{y}.png', cacheName: 'test' };

export const TEST_USER = {
  id: 'camille',
  email: 'camille@example.org',
  displayName: 'Camille',
  isEditor: false,
};

const backend = createEmulatorBackend('127.0.0.1', inMemoryPersistence);

/** Lets pending promises, effects and short timers run. The router's renderer turns fake timers on. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes at `url` with the phone's map, and fakes for the rest of the device.
 * `content` is what the server holds, and `location` the options of `createFakeLocation`.
 */
export async function renderApp(
  url = '/',
  {
    content = {},
    location = {},
    push = { permission: 'granted' },
    isOnline = true,
    isNewInstall = false,
    user = null,
  } = {},
) {
  let connectivityListener;
  const services = {
    ...createPhoneServices(backend, TILE_SOURCE, 'contact@example.org'),
    location: createFakeLocation(location),
    push: createFakePush(push),
    pickFile: jest.fn(async () => null),
    shareFile: jest.fn(async () => undefined),
    deleteSharedFile: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    watchConnectivity(listener) {
      connectivityListener = listener;
      listener(isOnline);
      return () => undefined;
    },
  };

  async function setOnline(value) {
    setServerReachable(value);
    act(() => connectivityListener(value));
    await advanceTime();
  }

  setServerContent(content);
  setServerReachable(isOnline);
  useSessionStore.setState({ user });
  if (!isNewInstall) {
    updateSettings({ hasCompletedOnboarding: true });
  }
  const zoneMonitor = createZoneMonitor(services);
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <ZoneMonitorContext value={zoneMonitor}>{children}</ZoneMonitorContext>
      </ServicesProvider>
    ),
  });
  await advanceTime();
  await advanceTime();

  // The native map renders its children only once it is ready.
  screen
    .queryAllByTestId('map', { includeHiddenElements: true })
    .forEach((map) => fireEvent(map, 'mapReady'));
  await advanceTime();
  return { ...services, setOnline };
}

function firePress(element) {
  fireEvent.press(element, { nativeEvent: {}, stopPropagation: () => undefined });
}

/** Presses the control with `role` and `name`, then lets the result render. */
export async function press(name, role = 'button') {
  firePress(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses a button twice with no render in between, as when the taps queue up behind a busy thread. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    firePress(button);
    firePress(button);
  });
  await advanceTime();
}

/** Replaces the text of the field with `label`, then lets the result render. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
