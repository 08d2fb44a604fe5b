import { buildPosition, buildSquareZone } from '../../testing/alerts/geometry';
import { createZoneIndex } from '../zones/zoneIndex';
import { chooseUpdateMode, trackMovement } from './updateMode';

const FIVE_MINUTES_MS = 300_000;
const index = createZoneIndex([buildSquareZone()]);
const initialMovement = trackMovement(buildPosition(150), null, 0);

function chooseModeAt(position, now) {
  return chooseUpdateMode(position, index, trackMovement(position, initialMovement, now), now);
}

it('is accurate while walking near a polygon', () => {
  expect(chooseModeAt(buildPosition(90), FIVE_MINUTES_MS)).toBe('accurate');
});

it('is coarse far from every polygon', () => {
  expect(chooseModeAt(buildPosition(500), 0)).toBe('coarse');
});

it('is coarse at vehicle speed', () => {
  expect(chooseModeAt(buildPosition(150, { speedMetersPerSecond: 10 }), 0)).toBe('coarse');
});

it('is coarse after five stationary minutes', () => {
  expect(chooseModeAt(buildPosition(160), FIVE_MINUTES_MS)).toBe('coarse');
});

it('does not count the error of a coarse position as movement', () => {
  expect(chooseModeAt(buildPosition(230, { accuracyMeters: 65 }), FIVE_MINUTES_MS)).toBe('coarse');
});
