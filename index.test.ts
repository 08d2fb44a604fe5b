import { scheduleNotificationAsync } from 'expo-notifications';

import { writeContentCache } from '@/services/content/contentCache';
import { redZoneSource } from '@/services/content/redZoneSource';

import { resetSystem, sendEnterEvent, setSystemPosition } from './testing/alerts/fakeExpoLocation';
import { buildSquareZone } from './testing/alerts/geometry';
import { setServerReachable } from './testing/app/fakeServer';

jest.mock('expo-location', () => jest.requireActual('./testing/alerts/fakeExpoLocation').fakeExpoLocation);
jest.mock('expo-task-manager', () => jest.requireActual('./testing/alerts/fakeExpoLocation').fakeTaskManager);
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/routeContext', () => ({}));
jest.mock('@/services/productionConfig', () => ({
  readProductionConfig: () => ({ projectId: 'demo-cabot', apiKey: 'test', mapboxToken: 'pk.test' }),
}));

it('alerts in French after a launch with no React tree and no network', async () => {
  resetSystem();
  setServerReachable(false);
  await writeContentCache(redZoneSource, { records: [buildSquareZone()], cursor: null });
  setSystemPosition(0);

  jest.requireActual('./index');
  await sendEnterEvent();

  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Zone rouge\u00a0: Parc Gourgas', data: { url: '/zones/zone-1' } } }],
  ]);
});
