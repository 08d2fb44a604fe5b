import { PLACE_DEFAULTS } from '../domain/places/place';

export const METADATA = { active: true, updatedAt: Date.UTC(2027, 0, 1), editVersion: 1 };

export function buildPlace(overrides = {}) {
  return {
    ...METADATA,
    ...PLACE_DEFAULTS,
    id: 'place-1',
    category: 'park',
    name: 'Parc des Bastions',
    lat: 46.2002,
    lon: 6.1448,
    address: 'Promenade des Bastions 1',
    ratingSum: 0,
    ratingCount: 0,
    ...overrides,
  };
}

/** Returns an open ring around `center`, whose sides are `2 * halfSideDegrees` long. */
export function buildSquare({ lat, lon }, halfSideDegrees = 0.001) {
  return [
    { lat: lat - halfSideDegrees, lon: lon - halfSideDegrees },
    { lat: lat - halfSideDegrees, lon: lon + halfSideDegrees },
    { lat: lat + halfSideDegrees, lon: lon + halfSideDegrees },
    { lat: lat + halfSideDegrees, lon: lon - halfSideDegrees },
  ];
}

export const ZONE_CENTER = { lat: 46.1994, lon: 6.1356 };

export function buildRedZone(overrides = {}) {
  return {
    ...METADATA,
    id: 'zone-1',
    name: 'Parc Gourgas',
    polygon: buildSquare(ZONE_CENTER),
    exclusions: [],
    ruleText: 'Les chiens n’y sont pas admis, même tenus en laisse.',
    season: null,
    sourceUrl: null,
    ...overrides,
  };
}
