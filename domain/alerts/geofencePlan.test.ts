import {
  buildPosition,
  buildSquareRing,
  buildSquareZone,
  buildZoneRow,
  getPoint,
} from '../../testing/alerts/geometry';
import { createZoneIndex } from '../zones/zoneIndex';
import { isOutsideCoverage, planGeofences } from './geofencePlan';

function planAtOrigin(zones, hasTravelRegion = false) {
  return planGeofences(getPoint(0), createZoneIndex(zones), hasTravelRegion);
}

it('pads the enclosing circle of a zone by 200 m', () => {
  expect(planAtOrigin([buildSquareZone()]).geofences[0].radiusMeters).toBeCloseTo(341.4, 0);
});

it('ranks zones by their boundary, not by their centre', () => {
  const largeZone = buildSquareZone({ id: 'large', polygon: buildSquareRing(-5050, 5000) });

  expect(planAtOrigin([...buildZoneRow(25, 100), largeZone]).geofences[0].id).toBe('large');
});

it('refreshes after 2 km when every zone is registered', () => {
  expect(planAtOrigin(buildZoneRow(20, 50)).coverage.radiusMeters).toBe(2000);
});

it('refreshes 200 m before the 21st zone can be reached', () => {
  expect(planAtOrigin(buildZoneRow(21, 50)).coverage.radiusMeters).toBeCloseTo(840, 0);
});

it.each([
  [50, 100],
  [510, 500],
  [9000, 2000],
])('gives the travel region, for a zone centred %i m away, a radius of %i m', (spacingMeters, expected) => {
  expect(planAtOrigin(buildZoneRow(1, spacingMeters), true).geofences[1].radiusMeters).toBeCloseTo(
    expected,
    0,
  );
});

it('plans no geofence without zones', () => {
  expect(planAtOrigin([]).geofences).toEqual([]);
});

it.each([
  [10, true],
  [500, false],
])('takes a 300 m displacement with an accuracy of %i m as travel: %s', (accuracyMeters, expected) => {
  const coverage = { ...getPoint(0), radiusMeters: 100 };

  expect(isOutsideCoverage(buildPosition(300, { accuracyMeters }), coverage)).toBe(expected);
});
