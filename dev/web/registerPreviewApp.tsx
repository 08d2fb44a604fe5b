import './phone.css';

import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { browserLocalPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createRoot } from 'react-dom/client';
import zxingReaderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { registerApp } from '@/registerApp';

import { createEmulatorBackend } from '../backend/createEmulatorBackend';
import { CONTACT_EMAIL } from '../config';
import { BrowserDateTimeInput } from './device/BrowserDateTimeInput';
import { downloadFile } from './device/downloadFile';
import { NotificationBanner } from './device/NotificationBanner';
import { pickBrowserFile } from './device/pickBrowserFile';
import { deviceStore, fakePush, recordSettingsOpening } from './device/simulatedDevice';
import { simulateAppSwitchOnPermissionChange } from './device/simulatedLifecycle';
import { simulatedLocation } from './device/simulatedLocation';
import { blockRequestsWhileOffline, watchConnectivity } from './device/simulatedNetwork';
import { LeafletMapView } from './map/LeafletMapView';

const DELIVERY_INTERVAL_MS = 1000;

export function registerPreviewApp(): void {
  // expo-camera would otherwise download its QR decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => zxingReaderUrl } });
  blockRequestsWhileOffline();
  // Firestore logs an error for each request that fails offline, and Expo's overlay would then cover the app.
  setLogLevel('silent');
  simulateAppSwitchOnPermissionChange();
  setInterval(() => fakePush.deliverScheduled(Date.now()), DELIVERY_INTERVAL_MS);

  // End-to-end tests control the device through this global.
  Object.assign(window, { simulatedStores: { device: deviceStore, push: fakePush.store } });

  document.body.classList.add('phone');
  createRoot(document.body.appendChild(document.createElement('div'))).render(<NotificationBanner />);

  registerApp({
    backend: createEmulatorBackend(location.hostname, browserLocalPersistence),
    contactEmail: CONTACT_EMAIL,
    MapView: LeafletMapView,
    DateTimeInput: BrowserDateTimeInput,
    location: simulatedLocation,
    push: fakePush,
    watchConnectivity,
    pickFile: pickBrowserFile,
    shareFile: downloadFile,
    // A download leaves no copy behind.
    deleteSharedFile: () => undefined,
    openSystemSettings: recordSettingsOpening,
  });
}
