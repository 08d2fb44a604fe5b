import { PORTS } from '../../dev/config';

const APP_ORIGIN = `http://localhost:${PORTS.preview}`;

/**
 * Returns the Playwright `storageState` of a phone before the app's launch.
 *
 * `device` holds fields of `DeviceState` (dev/web/device/simulatedDevice.ts), and `push` fields of
 * `FakePushState` (dev/fakePush.ts). Past onboarding, location "while using" and notifications are allowed.
 * `storage` holds further stored values by key.
 */
function createStorageState({ isNewInstall = false, device = {}, push = {}, storage = {} } = {}) {
  const entries = isNewInstall
    ? { 'preview/device': device, 'preview/push': push }
    : {
        'preview/device': { locationPermission: 'whileUsing', ...device },
        'preview/push': { permission: 'granted', ...push },
        'cabot/settings/v1': { hasCompletedOnboarding: true },
      };
  const localStorage = Object.entries({ ...entries, ...storage }).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: APP_ORIGIN, localStorage }] };
}

/** Returns the controls of the simulated phone that runs in `page`. */
export function createDevice(page) {
  function updateStore(storeName, changes) {
    return page.evaluate(
      ([name, state]) => window.simulatedStores[name].setState(state),
      [storeName, changes],
    );
  }

  function readStore(storeName) {
    return page.evaluate((name) => window.simulatedStores[name].getState(), storeName);
  }

  return {
    page,

    /** Installs and launches the app at `path`. See `createStorageState` for `options`. */
    async openApp(path = '/', options = {}) {
      await page.context().setStorageState(createStorageState(options));
      await page.goto(path);
    },

    restartApp: () => page.reload(),
    setPosition: ({ lat, lon }, accuracyMeters = 5) =>
      updateStore('device', { position: { lat, lon }, accuracyMeters }),
    setLocationPermission: (locationPermission) => updateStore('device', { locationPermission }),
    setNotificationPermission: (permission) => updateStore('push', { permission }),
    setOffline: (isOffline) => updateStore('device', { isOffline }),
    updateState: (changes) => updateStore('device', changes),
    readState: () => readStore('device'),
    readNotifications: async () => (await readStore('push')).delivered,
    readScheduledNotifications: async () => (await readStore('push')).scheduled,
    tapNotification: (title) => page.getByRole('button', { name: `Notification : ${title}` }).click(),
  };
}
