import AsyncStorage from '@react-native-async-storage/async-storage';

import { readContentCache, writeContentCache } from '@/services/content/contentCache';
import { redZoneSource } from '@/services/content/redZoneSource';
import { placeSource } from '@/services/content/placeSource';
import { loadSettings, useSettingsStore } from '@/stores/settings';

import { enqueueReport, listPendingSubjectIds, restartApp, setUser } from '../app/syncQueue';
import { buildPlace, buildRedZone } from '../records';

jest.useFakeTimers();

const ANDROID_CAPACITY_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const CURSOR = { seconds: 100, nanoseconds: 0 };
const ZONES = { records: [buildRedZone()], cursor: CURSOR };

const setItem = AsyncStorage.setItem.getMockImplementation();

function buildPlaces(placeCount) {
  const description = 'Grande pelouse ombragée. '.repeat(8);
  const records = Array.from({ length: placeCount }, (_place, index) =>
    buildPlace({ id: `place-${index}`, description }),
  );
  return { records, cursor: CURSOR };
}

function listValueSizes(excludedKey) {
  return Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__)
    .filter(([key]) => key !== excludedKey)
    .map(([, json]) => Buffer.byteLength(json));
}

function getUsedBytes(excludedKey) {
  return listValueSizes(excludedKey).reduce((total, size) => total + size, 0);
}

function setCapacity(capacityBytes) {
  AsyncStorage.setItem.mockImplementation(async (key, json) => {
    if (getUsedBytes(key) + Buffer.byteLength(json) > capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    await setItem(key, json);
  });
}

beforeEach(() => setUser('camille'));

afterEach(() => {
  AsyncStorage.setItem.mockImplementation(setItem);
});

it('stores 12,000 places in values that Android can read', async () => {
  await writeContentCache(placeSource, buildPlaces(12_000));

  expect(Math.max(...listValueSizes())).toBeLessThan(ANDROID_ROW_BYTES);
});

describe('when 12,000 places overflow the storage', () => {
  beforeEach(async () => {
    setCapacity(ANDROID_CAPACITY_BYTES);
    await enqueueReport('earlier');
    await writeContentCache(redZoneSource, ZONES);
    await expect(writeContentCache(placeSource, buildPlaces(12_000))).rejects.toThrow('SQLITE_FULL');
  });

  it('keeps the queue', async () => {
    await restartApp();

    expect(listPendingSubjectIds()).toEqual(['earlier']);
  });

  it('keeps the zones', async () => {
    expect(await readContentCache(redZoneSource)).toEqual(ZONES);
  });

  it('marks the stored places as incomplete', async () => {
    expect((await readContentCache(placeSource)).cursor).toBeNull();
  });
});

describe('when places leave no byte free', () => {
  beforeEach(async () => {
    await writeContentCache(placeSource, buildPlaces(100));
    setCapacity(getUsedBytes());
  });

  it('stores a new action', async () => {
    await enqueueReport('later');

    await restartApp();

    expect(listPendingSubjectIds()).toEqual(['later']);
  });

  it('stores the zones', async () => {
    await writeContentCache(redZoneSource, ZONES);

    expect(await readContentCache(redZoneSource)).toEqual(ZONES);
  });

  it('leaves the evicted places to be downloaded again', async () => {
    await enqueueReport('later');

    expect(await readContentCache(placeSource)).toEqual({ records: [], cursor: null });
  });
});

describe('a stored value', () => {
  it.each(['{"hasCompleted', '[]', '{"hasCompletedOnboarding":"yes"}'])(
    'falls back to its default from %s',
    async (json) => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
      await AsyncStorage.setItem('cabot/settings/v1', json);

      await loadSettings();

      expect(useSettingsStore.getState().hasCompletedOnboarding).toBe(false);
    },
  );

  it('of an unknown version is neither read nor overwritten', async () => {
    await AsyncStorage.setItem('cabot/content/redZones/0/v2', 'future format');

    await writeContentCache(redZoneSource, ZONES);

    expect(await readContentCache(redZoneSource)).toEqual(ZONES);
    expect(await AsyncStorage.getItem('cabot/content/redZones/0/v2')).toBe('future format');
  });
});
