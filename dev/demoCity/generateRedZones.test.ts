import { cityConfig } from '../../domain/cityConfig';
import { redZoneSchema } from '../../domain/zones/redZone';
import { isZoneInSeason } from '../../domain/zones/season';
import { isPointInZone } from '../../domain/zones/zoneIndex';
import { generateRedZones } from './generateRedZones';

const zones = generateRedZones();

function findZoneIdsAt(position) {
  return zones.filter((zone) => isPointInZone(position, zone)).map(({ id }) => id);
}

function findZoneIdsOutOfSeason(monthDay) {
  return zones.filter((zone) => !isZoneInSeason(zone, monthDay)).map(({ id }) => id);
}

it('returns 30 zones by default', () => {
  expect(zones).toHaveLength(30);
});

it('returns as many distinct zones as requested', () => {
  expect(new Set(generateRedZones({ zoneCount: 600 }).map(({ id }) => id)).size).toBe(600);
});

it('returns records that satisfy the red zone schema', () => {
  const manyZones = generateRedZones({ zoneCount: 100 });

  expect(manyZones.map((zone) => redZoneSchema.parse(zone))).toEqual(manyZones);
});

it('returns the same zones for the same seed', () => {
  expect(generateRedZones({ zoneCount: 100, seed: 5 })).toEqual(
    generateRedZones({ zoneCount: 100, seed: 5 }),
  );
});

it('leaves the city center outside every zone', () => {
  expect(findZoneIdsAt(cityConfig.center)).toEqual([]);
});

it('bans dogs from Parc Liotard outside its enclosure', () => {
  expect(findZoneIdsAt({ lat: 46.2149, lon: 6.1236 })).toEqual(['parc-liotard']);
});

it('excludes the enclosure from Parc Liotard', () => {
  expect(findZoneIdsAt({ lat: 46.2144, lon: 6.1235 })).toEqual([]);
});

it('has one zone out of season in January', () => {
  expect(findZoneIdsOutOfSeason('01-15')).toEqual(['vignoble-de-bernex']);
});

it('lifts the two winter bans in September', () => {
  expect(findZoneIdsOutOfSeason('09-15')).toEqual(['berges-du-rhone', 'vallon-de-l-allondon']);
});
