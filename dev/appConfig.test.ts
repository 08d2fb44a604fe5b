import { execFileSync } from 'node:child_process';
import path from 'node:path';

let infoPlist;
let manifest;
let androidStyles;
let routerOptions;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
  androidStyles = android.styles.resources.style;
  routerOptions = config.extra.router;
});

function getAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('enables background location on iOS', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

it('explains every iOS permission in French, and declares no microphone', () => {
  // The development launcher removes its own text from release builds.
  const texts = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  const frenchText = expect.stringMatching(/^Cabot .*\b(votre|vos)\b/);
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: frenchText,
    NSLocationAlwaysAndWhenInUseUsageDescription: frenchText,
    NSLocationAlwaysUsageDescription: frenchText,
    NSLocationWhenInUseUsageDescription: frenchText,
    NSMotionUsageDescription: frenchText,
    NSPhotoLibraryUsageDescription: frenchText,
  });
});

it('declares only the Android permissions that the app uses', () => {
  expect(getAndroidPermissions({ isBlocked: false })).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('blocks the microphone and overlays, but not the permission that restores geofences after a reboot', () => {
  expect(getAndroidPermissions({ isBlocked: true })).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
});

it('sets the icon of Android notifications and of the foreground service', () => {
  expect(manifest.application[0]['meta-data'].map(({ $ }) => $['android:name'])).toEqual(
    expect.arrayContaining([
      'expo.modules.notifications.default_notification_icon',
      'expo.modules.location.foreground_service_icon',
    ]),
  );
});

it('excludes the stored session and positions from Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('sets the accent colour of Android pickers and text selection', () => {
  const appTheme = androidStyles.find(({ $ }) => $.name === 'AppTheme');

  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorPrimary' });
});

it('turns off the generated sitemap route', () => {
  expect(routerOptions.sitemap).toBe(false);
});
