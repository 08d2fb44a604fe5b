import { act, renderHook } from '@testing-library/react-native';

import { buildSquare, ZONE_CENTER } from '../../../testing/records';
import { useShapeEditor } from './useShapeEditor';

const SQUARE = buildSquare(ZONE_CENTER);
const HOLE = buildSquare(ZONE_CENTER, 0.0002);
const EAST_POINT = { lat: ZONE_CENTER.lat, lon: ZONE_CENTER.lon + 0.002 };

/** Returns the shape that the form holds after `commands`, each a method name and its arguments. */
function runCommands(polygon, commands) {
  const onChange = jest.fn();
  const { result } = renderHook(() => useShapeEditor({ polygon, exclusions: [] }, onChange));
  for (const [name, ...parameters] of commands) {
    act(() => result.current[name](...parameters));
  }
  return onChange.mock.lastCall[0];
}

function drawRing(ring) {
  return ring.map((point) => ['addPoint', point]);
}

it('keeps the order of the taps while an outline is drawn', () => {
  expect(runCommands([], drawRing([...SQUARE, EAST_POINT])).polygon).toEqual([...SQUARE, EAST_POINT]);
});

it('inserts into the nearest edge once the first point has closed the ring', () => {
  const { polygon } = runCommands([], [...drawRing(SQUARE), ['pressPoint', 0], ['addPoint', EAST_POINT]]);

  expect(polygon).toEqual([SQUARE[0], SQUARE[1], EAST_POINT, SQUARE[2], SQUARE[3]]);
});

it('moves a point', () => {
  expect(runCommands(SQUARE, [['movePoint', 1, EAST_POINT]]).polygon[1]).toEqual(EAST_POINT);
});

it('removes a pressed point', () => {
  expect(runCommands(SQUARE, [['pressPoint', 0]]).polygon).toEqual(SQUARE.slice(1));
});

it('undoes changes in reverse order', () => {
  expect(runCommands(SQUARE, [['pressPoint', 0], ['clearRing'], ['undo']]).polygon).toEqual(SQUARE.slice(1));
});

it('draws an exclusion without changing the outline', () => {
  expect(runCommands(SQUARE, [['addExclusion'], ...drawRing(HOLE)])).toEqual({
    polygon: SQUARE,
    exclusions: [{ polygon: HOLE }],
  });
});

it('leaves out an exclusion that has no point', () => {
  expect(runCommands(SQUARE, [['addExclusion']]).exclusions).toEqual([]);
});

it('deletes the selected exclusion', () => {
  expect(runCommands(SQUARE, [['addExclusion'], ...drawRing(HOLE), ['clearRing']]).exclusions).toEqual([]);
});
