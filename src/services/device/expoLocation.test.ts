import { Platform } from 'react-native';

import {
  fakeExpoLocation,
  resetSystem,
  setSystemPosition,
  system,
} from '../../../testing/alerts/fakeExpoLocation';
import { expoLocation } from './expoLocation';

jest.mock(
  'expo-location',
  () => jest.requireActual('../../../testing/alerts/fakeExpoLocation').fakeExpoLocation,
);

beforeEach(resetSystem);

it.each(['denied', 'whileUsing', 'always'])('reads the %s permission', async (permission) => {
  system.permission = permission;

  expect(await expoLocation.getAccess()).toMatchObject({ permission });
});

it.each([true, false])('reads a grant whose precision is %s', async (isPrecise) => {
  system.isPrecise = isPrecise;

  expect(await expoLocation.getAccess()).toMatchObject({ isPrecise });
});

it('reads the "Always" prompt of iOS as unavailable once it has been declined', async () => {
  system.permission = 'whileUsing';

  await expoLocation.requestBackgroundPermission();

  expect(await expoLocation.getAccess()).toMatchObject({
    canAskAgain: Platform.select({ ios: false, android: true }),
  });
});

it.each([0, -1, null])('reads an accuracy of %s as unknown', async (accuracy) => {
  setSystemPosition(0, { accuracy });

  expect(await expoLocation.getCurrentPosition()).toMatchObject({ accuracyMeters: Infinity });
});

it('reads a negative speed as unknown', async () => {
  setSystemPosition(0, { speed: -1 });

  expect(await expoLocation.getCurrentPosition()).toMatchObject({ speedMetersPerSecond: null });
});

it('requests a position without opening a settings dialog', async () => {
  setSystemPosition(0);

  await expoLocation.getCurrentPosition();

  expect(fakeExpoLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
