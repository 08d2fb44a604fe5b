import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createPhoneServices } from '@/createPhoneServices';
import { registerApp } from '@/registerApp';
import { getMapboxTileSource } from '@/services/device/tileSource';

import { createEmulatorBackend } from '../backend/createEmulatorBackend';
import { CONTACT_EMAIL, getTileUrlTemplate } from '../config';

// The emulators and the tile server run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
if (!host) {
  throw new Error('expoConfig.hostUri is missing: start this entry point with "npm run dev".');
}

const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const tileSource = mapboxToken
  ? getMapboxTileSource(mapboxToken)
  : { urlTemplate: getTileUrlTemplate(host), cacheName: 'demo-city' };

registerApp(
  createPhoneServices(
    createEmulatorBackend(host, getReactNativePersistence(AsyncStorage)),
    tileSource,
    CONTACT_EMAIL,
  ),
);
