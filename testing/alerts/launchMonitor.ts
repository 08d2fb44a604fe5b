import { scheduleNotificationAsync } from 'expo-notifications';

import { writeContentCache } from '@/services/content/contentCache';
import { redZoneSource } from '@/services/content/redZoneSource';
import { expoLocation } from '@/services/device/expoLocation';
import { createExpoPush } from '@/services/device/expoPush';
import { createZoneMonitor } from '@/services/zoneAlerts/zoneMonitor';

import { resetSystem, setSystemPosition, system } from './fakeExpoLocation';
import { buildSquareZone } from './geometry';

jest.mock('expo-location', () => jest.requireActual('./fakeExpoLocation').fakeExpoLocation);
jest.mock('expo-task-manager', () => jest.requireActual('./fakeExpoLocation').fakeTaskManager);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 10, 10) });
  resetSystem();
});

/** Starts a new process with the phone's adapters. Only the storage and the system's state carry over. */
export function launchMonitor() {
  return createZoneMonitor({ location: expoLocation, push: createExpoPush() });
}

/** Does what opening the app does, `eastMeters` from the centre of the default zone. */
export async function openApp({ zones = [buildSquareZone()], eastMeters = 1100 } = {}) {
  await writeContentCache(redZoneSource, { records: zones, cursor: { seconds: 1, nanoseconds: 0 } });
  setSystemPosition(eastMeters);
  const monitor = launchMonitor();
  system.isAppInForeground = true;
  await monitor.restart(zones);
  await monitor.checkPosition();
  system.isAppInForeground = false;
  return monitor;
}

export function advanceMinutes(minutes) {
  jest.advanceTimersByTime(minutes * 60_000);
}

export function getNotificationTitles() {
  return scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
}
