import AsyncStorage from '@react-native-async-storage/async-storage';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createTwoHourPeriod } from '@domain/alerts/alertSettings';

import {
  fakeExpoLocation,
  getRegions,
  sendEnterEvent,
  sendInitialEvents,
  sendPositionUpdate,
  setSystemPosition,
  system,
} from '../../../testing/alerts/fakeExpoLocation';
import { buildPosition, buildSquareZone, buildZoneRow } from '../../../testing/alerts/geometry';
import {
  advanceMinutes,
  getNotificationTitles,
  launchMonitor,
  openApp,
} from '../../../testing/alerts/launchMonitor';

const ALERT_TITLE = 'Zone rouge\u00a0: Parc Gourgas';

async function moveTo(eastMeters, { afterMinutes = 1, accuracy = 10 } = {}) {
  advanceMinutes(afterMinutes);
  setSystemPosition(eastMeters, { accuracy });
  await sendEnterEvent();
}

afterEach(() => console.warn.mockRestore?.());

it('answers the initial events of a registration with one position request and nothing else', async () => {
  await openApp({ zones: buildZoneRow(25, 100), eastMeters: -1000 });
  jest.clearAllMocks();
  launchMonitor();

  await sendInitialEvents();

  expect(fakeExpoLocation.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  expect(fakeExpoLocation.startGeofencingAsync).not.toHaveBeenCalled();
  expect(fakeExpoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(getNotificationTitles()).toEqual([]);
});

it('alerts once when duplicate events and a foreground position arrive together', async () => {
  const monitor = await openApp();
  setSystemPosition(0);

  await Promise.all([
    sendEnterEvent(),
    sendEnterEvent(),
    monitor.handlePosition(buildPosition(0, { measuredAt: Date.now() })),
  ]);

  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
});

it('keeps the cooldown across a restart: no alert at minute 29, one at minute 31', async () => {
  await openApp();
  await moveTo(0);
  launchMonitor();

  await moveTo(200, { afterMinutes: 28 });
  await moveTo(0);
  expect(getNotificationTitles()).toHaveLength(1);

  await moveTo(200);
  await moveTo(0);
  expect(getNotificationTitles()).toHaveLength(2);
});

it('alerts only on the position that is inside by more than its accuracy', async () => {
  await openApp();

  await moveTo(130);
  await moveTo(95, { accuracy: 40 });
  expect(getNotificationTitles()).toEqual([]);

  await moveTo(60);
  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
});

it('alerts and keeps its regions when the system refuses location updates', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  system.areUpdatesRefused = true;
  await openApp();

  await moveTo(0);

  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
  expect(getRegions()[0].identifier).toBe('zone-1');
  expect(fakeExpoLocation.startLocationUpdatesAsync).not.toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ foregroundService: expect.anything() }),
  );
});

it('alerts from a position update between the circle and the polygon', async () => {
  await openApp();
  await moveTo(200);

  setSystemPosition(80);
  await sendPositionUpdate();

  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
});

it('ignores a zone that is out of season', async () => {
  await openApp({ zones: [buildSquareZone({ season: { start: '05-01', end: '09-30' } })], eastMeters: 0 });

  expect(getNotificationTitles()).toEqual([]);
});

it('alerts from midnight in the city on the first day of a season', async () => {
  jest.setSystemTime(Date.parse('2027-09-30T21:59:30Z'));
  await openApp({ zones: [buildSquareZone({ season: { start: '10-01', end: '03-31' } })], eastMeters: 0 });
  expect(getNotificationTitles()).toEqual([]);

  advanceMinutes(1);
  await sendPositionUpdate();

  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
});

it('is silent during a pause, and resumes without the app being opened', async () => {
  const monitor = await openApp();
  await monitor.updateSettings({ pause: createTwoHourPeriod(Date.now()) });

  await moveTo(0, { afterMinutes: 119 });
  expect(getNotificationTitles()).toEqual([]);

  await moveTo(0, { afterMinutes: 2 });
  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
});

it('retries an alert that the system failed to show', async () => {
  await openApp();
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(moveTo(0)).rejects.toThrow('Scheduling failed');

  await moveTo(0);

  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('does not repeat an alert when the storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openApp();
  AsyncStorage.setItem
    .mockRejectedValueOnce(new Error('Disk full'))
    .mockRejectedValueOnce(new Error('Disk full'));

  await moveTo(0);
  await moveTo(0);

  expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
});
