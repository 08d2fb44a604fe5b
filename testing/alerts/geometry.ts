import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '@domain/geo/coordinates';

import { buildRedZone, ZONE_CENTER } from '../records';

/** Returns the point at an offset in meters from `ZONE_CENTER`. */
export function getPoint(eastMeters, northMeters = 0) {
  return {
    lat: ZONE_CENTER.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lon: ZONE_CENTER.lon + eastMeters / getMetersPerLongitudeDegree(ZONE_CENTER.lat),
  };
}

export function buildSquareRing(centerEastMeters, halfSideMeters) {
  return [
    getPoint(centerEastMeters - halfSideMeters, -halfSideMeters),
    getPoint(centerEastMeters + halfSideMeters, -halfSideMeters),
    getPoint(centerEastMeters + halfSideMeters, halfSideMeters),
    getPoint(centerEastMeters - halfSideMeters, halfSideMeters),
  ];
}

/** Returns a square zone whose boundary is 100 m from `getPoint(0)`. */
export function buildSquareZone(overrides = {}) {
  return buildRedZone({ polygon: buildSquareRing(0, 100), ...overrides });
}

/** Returns zones 20 m wide, `zone-1` to `zone-<count>`, centred every `spacingMeters` eastwards. */
export function buildZoneRow(count, spacingMeters) {
  return Array.from({ length: count }, (_, index) =>
    buildRedZone({ id: `zone-${index + 1}`, polygon: buildSquareRing((index + 1) * spacingMeters, 10) }),
  );
}

export function buildPosition(eastMeters, overrides = {}) {
  return {
    ...getPoint(eastMeters),
    accuracyMeters: 10,
    speedMetersPerSecond: 1.3,
    measuredAt: 0,
    ...overrides,
  };
}
