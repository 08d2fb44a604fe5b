import { buildSquare, ZONE_CENTER } from '../../testing/records';
import { findShapeProblem, insertPoint, toShape } from './zoneShape';

const SQUARE = buildSquare(ZONE_CENTER);
const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;

function buildCircle(pointCount) {
  return Array.from({ length: pointCount }, (_point, index) => ({
    lat: 46.2 + 0.01 * Math.sin((2 * Math.PI * index) / pointCount),
    lon: 6.1 + 0.01 * Math.cos((2 * Math.PI * index) / pointCount),
  }));
}

describe('findShapeProblem', () => {
  it.each([
    ['a triangle', [SQUARE.slice(0, 3)]],
    ['200 points', [buildCircle(200)]],
    ['an exclusion inside the outline', [SQUARE, buildSquare(ZONE_CENTER, 0.0002)]],
    ['an exclusion that extends past the outline', [SQUARE, buildSquare(NORTH_EAST, 0.0002)]],
  ])('accepts %s', (_shape, rings) => {
    expect(findShapeProblem(toShape(rings))).toBeNull();
  });

  it.each([
    ['tooFewPoints', 0, [[SOUTH_WEST, SOUTH_EAST]]],
    ['tooManyPoints', 0, [buildCircle(201)]],
    ['noArea', 0, [[SOUTH_WEST, SOUTH_EAST, { ...SOUTH_EAST, lon: 6.2 }]]],
    ['selfCrossing', 0, [[SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]]],
    ['tooFewPoints', 1, [SQUARE, [ZONE_CENTER]]],
    ['outsideZone', 1, [SQUARE, buildSquare({ lat: 46.3, lon: 6.2 })]],
  ])('reports %s in ring %i', (type, ringIndex, rings) => {
    expect(findShapeProblem(toShape(rings))).toEqual({ type, ringIndex });
  });
});

describe('insertPoint', () => {
  it('inserts a point into the nearest edge', () => {
    const point = { lat: ZONE_CENTER.lat, lon: SOUTH_EAST.lon + 0.0005 };

    expect(insertPoint(SQUARE, point)).toEqual([SOUTH_WEST, SOUTH_EAST, point, NORTH_EAST, NORTH_WEST]);
  });

  it('appends a point that is nearest to the closing edge', () => {
    const point = { lat: ZONE_CENTER.lat, lon: SOUTH_WEST.lon - 0.0005 };

    expect(insertPoint(SQUARE, point)).toEqual([...SQUARE, point]);
  });
});
