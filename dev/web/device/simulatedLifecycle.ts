import { deviceStore, fakePush } from './simulatedDevice';

const BACKGROUND_DURATION_MS = 50;

function serializePermissions(): string {
  const { locationPermission, isLocationPrecise, areLocationServicesEnabled } = deviceStore.getState();
  const { permission } = fakePush.store.getState();
  return [locationPermission, isLocationPrecise, areLocationServicesEnabled, permission].join();
}

/** react-native-web derives `AppState` from the document's visibility. */
function simulateAppSwitch(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, BACKGROUND_DURATION_MS);
}

/** On a phone a permission changes in a prompt or in the settings, so the app leaves the foreground and returns. */
export function simulateAppSwitchOnPermissionChange(): void {
  let previousPermissions = serializePermissions();

  function handleChange(): void {
    const permissions = serializePermissions();
    if (permissions !== previousPermissions) {
      previousPermissions = permissions;
      simulateAppSwitch();
    }
  }

  deviceStore.subscribe(handleChange);
  fakePush.store.subscribe(handleChange);
}
