import { createStore, type StoreApi } from 'zustand/vanilla';

import { cityConfig } from '@domain/cityConfig';
import type { Coordinates } from '@domain/geo/coordinates';

import type { LocationAccess } from '@/services/device/locationGateway';

import { createFakePush } from '../../fakePush';

export interface DeviceState {
  position: Coordinates;
  accuracyMeters: number;
  locationPermission: LocationAccess['permission'];
  /** The highest permission that the user grants when the app asks. */
  locationPromptAnswer: Exclude<LocationAccess['permission'], 'undetermined'>;
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
  isOffline: boolean;
  settingsOpeningCount: number;
}

export const deviceStore = createStore<DeviceState>(() => ({
  position: cityConfig.center,
  accuracyMeters: 5,
  locationPermission: 'undetermined',
  locationPromptAnswer: 'always',
  isLocationPrecise: true,
  areLocationServicesEnabled: true,
  isOffline: false,
  settingsOpeningCount: 0,
}));

export const fakePush = createFakePush();

/** Keeps `store` in localStorage, which survives a reload and links the panel to the app's iframe. */
function persistStore<State>(key: string, store: StoreApi<State>): void {
  function loadState(): void {
    store.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>);
  }

  loadState();
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  window.addEventListener('storage', (event) => event.key === key && loadState());
}

persistStore('preview/device', deviceStore);
persistStore('preview/push', fakePush.store);

export function recordSettingsOpening(): Promise<void> {
  deviceStore.setState(({ settingsOpeningCount }) => ({ settingsOpeningCount: settingsOpeningCount + 1 }));
  return Promise.resolve();
}
