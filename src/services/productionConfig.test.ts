import { Platform } from 'react-native';

import { readProductionConfig } from './productionConfig';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'cabot-test';
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.token';
  process.env.EXPO_PUBLIC_CONTACT_EMAIL = 'contact@example.org';
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY = 'maps-key';
});

it('reads a complete configuration', () => {
  expect(readProductionConfig()).toMatchObject({
    projectId: 'cabot-test',
    apiKey: 'api-key',
    mapboxToken: 'pk.token',
    contactEmail: 'contact@example.org',
  });
});

it('names a missing variable', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;

  expect(readProductionConfig).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});

it('requires the Google Maps key on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;

  expect(readProductionConfig).toThrow('EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY');
});

it('needs no Google Maps key on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;

  expect(readProductionConfig).not.toThrow();
});

it('rejects a secret Mapbox token', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'sk.token';

  expect(readProductionConfig).toThrow('EXPO_PUBLIC_MAPBOX_TOKEN');
});
