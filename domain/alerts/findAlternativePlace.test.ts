import { buildSquareRing, buildSquareZone, getPoint } from '../../testing/alerts/geometry';
import { buildPlace } from '../../testing/records';
import { createZoneIndex } from '../zones/zoneIndex';
import { findAlternativePlace } from './findAlternativePlace';

const index = createZoneIndex([buildSquareZone({ exclusions: [{ polygon: buildSquareRing(-50, 20) }] })]);

function findAlternativeId(nearPlaceFields) {
  const places = [
    buildPlace({ id: 'far', verifiedAt: 1, ...getPoint(900) }),
    buildPlace({ id: 'near', verifiedAt: 1, ...getPoint(200), ...nearPlaceFields }),
  ];
  return findAlternativePlace(getPoint(0), places, index).place.id;
}

it('returns the nearest verified place', () => {
  expect(findAlternativeId({})).toBe('near');
});

it('accepts a place in an exclusion', () => {
  expect(findAlternativeId(getPoint(-50))).toBe('near');
});

it.each([
  ['an unverified place', { verifiedAt: null }],
  ['a restaurant', { category: 'restaurant' }],
  ['a place inside a zone', getPoint(50)],
])('skips %s', (_case, fields) => {
  expect(findAlternativeId(fields)).toBe('far');
});
