import type { AlertSettings } from '@domain/alerts/alertSettings';
import { detectEntries } from '@domain/alerts/detectEntries';
import type { Position } from '@domain/geo/position';
import type { RedZone } from '@domain/zones/redZone';

import type { AppServices } from '../appServices';
import { createSerialQueue } from '../serialQueue';
import { showWalkEnded, showZoneAlert } from './alertNotifications';
import { applyUpdateMode, stopTracking, updateTracking } from './backgroundTracking';
import { coalesceCalls } from './coalesceCalls';
import { getMonitoringStatus, isActiveStatus, type MonitoringStatus } from './monitoringStatus';
import { createMonitorStateStore } from './monitorState';
import { readAlertSettings, writeAlertSettings } from './storedAlertSettings';
import { createZoneCache } from './zonesInForce';

const GEOFENCE_BURST_DURATION_MS = 5000;
/** The end of a walk is announced only while it is recent. */
const WALK_END_NOTICE_TIMEOUT_MS = 10 * 60 * 1000;

export interface ZoneMonitor {
  handlePosition(position: Position): Promise<void>;
  /** Requests a position and handles it. An unavailable position is not an error. */
  checkPosition(): Promise<void>;
  /** Replaces the zones and registers everything with the system again. Foreground only. */
  restart(zones: readonly RedZone[]): Promise<void>;
  /** Rejects without storing `changes` when they start a walk that the system refuses. Foreground only. */
  updateSettings(changes: Partial<AlertSettings>): Promise<void>;
}

/** Receives the positions of every source, one at a time. Needs neither React nor the network. */
export function createZoneMonitor({ location, push }: Pick<AppServices, 'location' | 'push'>): ZoneMonitor {
  const { background } = location;
  const enqueue = createSerialQueue();
  const stateStore = createMonitorStateStore();
  const zoneCache = createZoneCache();

  async function endWalk(settings: AlertSettings, now: number): Promise<void> {
    await background.stopWalkUpdates();
    if (settings.walk !== null) {
      await writeAlertSettings({ ...settings, walk: null }).catch(console.warn);
      if (now < settings.walk.endsAt + WALK_END_NOTICE_TIMEOUT_MS) {
        await showWalkEnded(push);
      }
    }
  }

  /** Stops what the settings and the permissions no longer allow, and returns what remains. */
  async function enforceConditions(): Promise<{ status: MonitoringStatus; canTrack: boolean }> {
    const [settings, access, notificationPermission] = await Promise.all([
      readAlertSettings(),
      location.getAccess(),
      push.getPermission('zoneAlerts'),
    ]);
    const now = Date.now();
    const status = getMonitoringStatus(
      { settings, access, notificationPermission, areZonesMissing: false },
      now,
    );
    if (status !== 'walk') {
      await endWalk(settings, now);
    }
    // Android silently drops the updates that are requested again while location services are off,
    // so the running ones are left as they are and resume without the app being opened.
    if (status === 'servicesDisabled') {
      return { status, canTrack: false };
    }
    // Tracking also continues during a pause, whose end needs no user action.
    const canTrack = settings.isEnabled && access.permission === 'always';
    if (!canTrack) {
      await stateStore.update({ tracking: await stopTracking(background) });
    }
    return { status, canTrack };
  }

  async function processPosition(position: Position): Promise<void> {
    const { status, canTrack } = await enforceConditions();
    const now = Date.now();
    const zones = await zoneCache.getZonesInForce(now);
    const { entries, tracking } = await stateStore.read();

    if (isActiveStatus(status)) {
      const { alerts, state } = detectEntries(position, zones.index, entries, now);
      // The state is stored after the alerts, so that the next position retries one that failed.
      await Promise.all(alerts.map((zone) => showZoneAlert(push, zone)));
      await stateStore.update({ entries: state });
    }
    if (canTrack) {
      const input = { position, zones, canUseGps: status === 'always', now };
      await stateStore.update({ tracking: await updateTracking(background, tracking, input) });
    }
  }

  /** Without a position, starts the updates that will deliver one. */
  async function processMissingPosition(): Promise<void> {
    const { status, canTrack } = await enforceConditions();
    if (canTrack) {
      const { tracking } = await stateStore.read();
      const updateMode = status === 'always' ? 'accurate' : 'coarse';
      await stateStore.update({ tracking: await applyUpdateMode(background, tracking, updateMode) });
    }
  }

  async function invalidateRegistration(): Promise<void> {
    const { tracking } = await stateStore.read();
    await stateStore.update({ tracking: { ...tracking, registration: null, updateMode: null } });
  }

  function handlePosition(position: Position): Promise<void> {
    return enqueue(() => processPosition(position));
  }

  function checkPosition(): Promise<void> {
    return location.getCurrentPosition().then(handlePosition, () => enqueue(processMissingPosition));
  }

  function restart(zones: readonly RedZone[]): Promise<void> {
    return enqueue(async () => {
      zoneCache.setZones(zones);
      await invalidateRegistration();
      // Android does not restore the foreground service of a process that it killed.
      if ((await enforceConditions()).status === 'walk') {
        await background.startWalkUpdates();
      }
    });
  }

  function updateSettings(changes: Partial<AlertSettings>): Promise<void> {
    return enqueue(async () => {
      if (changes.walk) {
        await background.startWalkUpdates();
      }
      await writeAlertSettings({ ...(await readAlertSettings()), ...changes });
      await enforceConditions();
    });
  }

  background.setListener({
    onPosition: handlePosition,
    onGeofenceEvent: coalesceCalls(checkPosition, GEOFENCE_BURST_DURATION_MS),
    onGeofenceError: () => enqueue(invalidateRegistration),
  });

  return { handlePosition, checkPosition, restart, updateSettings };
}
