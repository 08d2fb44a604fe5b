import { Platform } from 'react-native';

import { createTwoHourPeriod } from '@domain/alerts/alertSettings';

import {
  fakeExpoLocation,
  getRegions,
  runTask,
  sendEnterEvent,
  sendPositionUpdate,
  setSystemPosition,
  system,
} from '../../../testing/alerts/fakeExpoLocation';
import { buildSquareZone, buildZoneRow } from '../../../testing/alerts/geometry';
import {
  advanceMinutes,
  getNotificationTitles,
  launchMonitor,
  openApp,
} from '../../../testing/alerts/launchMonitor';
import { readAlertSettings } from './storedAlertSettings';

const { Accuracy } = fakeExpoLocation;

const getRegionIds = () => getRegions().map(({ identifier }) => identifier);
const getUpdateAccuracy = () => system.tasks.get('zone-updates').accuracy;

describe('geofences', () => {
  it('registers 20 regions on iOS, and a 21st around the user on Android', async () => {
    await openApp({ zones: buildZoneRow(30, 100), eastMeters: 0 });

    expect(getRegions()).toHaveLength(Platform.select({ ios: 20, android: 21 }));
  });

  it('registers the nearest zones again after travel', async () => {
    await openApp({ zones: buildZoneRow(30, 500), eastMeters: 0 });
    expect(getRegionIds()).not.toContain('zone-30');

    setSystemPosition(14_000, { accuracy: 100 });
    await sendPositionUpdate();

    expect(getRegionIds()).toContain('zone-30');
  });

  it('drops the region of a zone that was unpublished', async () => {
    const monitor = await openApp();

    await monitor.restart([]);
    await monitor.checkPosition();

    expect(getRegionIds()).not.toContain('zone-1');
  });

  it('registers again after the system reports a geofence error', async () => {
    await openApp();
    await runTask('zone-geofences', null, { message: 'Geofence not available.' });

    await sendPositionUpdate();

    expect(fakeExpoLocation.startGeofencingAsync).toHaveBeenCalledTimes(2);
  });

  it('registers nothing with the "while using" permission', async () => {
    system.permission = 'whileUsing';

    await openApp();

    expect(system.tasks.size).toBe(0);
  });

  it('unregisters everything when alerts are turned off', async () => {
    const monitor = await openApp();

    await monitor.updateSettings({ isEnabled: false });

    expect(system.tasks.size).toBe(0);
  });

  it('unregisters everything when the background permission is revoked', async () => {
    await openApp();
    system.permission = 'whileUsing';

    await launchMonitor().restart([buildSquareZone()]);

    expect(system.tasks.size).toBe(0);
  });

  it('stays registered while location services are off', async () => {
    await openApp();
    Object.assign(system, { areServicesEnabled: false, permission: 'denied' });

    await sendEnterEvent();

    expect(getRegionIds()).toContain('zone-1');
  });
});

describe('background updates', () => {
  it('are accurate near a polygon, and coarse again far from it', async () => {
    await openApp({ eastMeters: 150 });
    expect(getUpdateAccuracy()).toBe(Accuracy.High);

    setSystemPosition(600);
    await sendPositionUpdate();

    expect(getUpdateAccuracy()).toBe(Accuracy.Balanced);
  });

  it('become accurate when the position request of an event times out', async () => {
    await openApp();
    system.coords = null;

    await Promise.all([sendEnterEvent(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(getUpdateAccuracy()).toBe(Accuracy.High);
  });

  it('are not requested again while location services are off', async () => {
    await openApp({ eastMeters: 150 });
    Object.assign(system, { areServicesEnabled: false, coords: null });

    await Promise.all([sendEnterEvent(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(fakeExpoLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it('ignore an error event', async () => {
    await openApp();

    await expect(runTask('zone-updates', null, { message: 'Location unknown' })).resolves.toBeUndefined();
  });
});

describe('walk mode', () => {
  async function startWalk() {
    system.permission = 'whileUsing';
    const monitor = await openApp();
    system.isAppInForeground = true;
    await monitor.updateSettings({ walk: createTwoHourPeriod(Date.now()) });
    system.isAppInForeground = false;
    return monitor;
  }

  it('runs as a foreground service with a French notification', async () => {
    await startWalk();

    expect(system.tasks.get('zone-walk').foregroundService.notificationTitle).toBe('Mode balade en cours');
  });

  it('alerts in the background with the "while using" permission', async () => {
    await startWalk();

    setSystemPosition(0);
    await sendPositionUpdate('zone-walk');

    expect(getNotificationTitles()).toEqual(['Zone rouge\u00a0: Parc Gourgas']);
  });

  it('stops after 2 hours with a notification', async () => {
    await startWalk();

    advanceMinutes(120);
    await sendPositionUpdate('zone-walk');

    expect(system.tasks.has('zone-walk')).toBe(false);
    expect(getNotificationTitles()).toEqual(['Mode balade terminé']);
  });

  it('stops silently on request', async () => {
    const monitor = await startWalk();

    await monitor.updateSettings({ walk: null });

    expect(system.tasks.has('zone-walk')).toBe(false);
    expect(getNotificationTitles()).toEqual([]);
  });

  it('is not stored when the system refuses it', async () => {
    system.areUpdatesRefused = true;

    await expect(startWalk()).rejects.toThrow('Refused location updates for task zone-walk');

    expect((await readAlertSettings()).walk).toBeNull();
  });
});
