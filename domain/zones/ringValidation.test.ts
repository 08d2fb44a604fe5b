import { isRingDegenerate, isRingSelfCrossing } from './ringValidation';

/** Reads points written as "lon,lat lon,lat". */
function buildRing(text) {
  return text.split(' ').map((point) => ({ lon: Number(point[0]), lat: Number(point[2]) }));
}

it.each([
  ['a triangle', '0,0 4,0 0,4', false],
  ['a concave ring', '0,0 4,0 4,4 2,1 0,4', false],
  ['a ring with three points on one side', '0,0 1,0 2,0 4,0 4,4', false],
  ['a ring that repeats a point in sequence', '0,0 4,0 4,0 4,4 0,4 0,0', false],
  ['a bow tie', '0,0 4,4 4,0 0,4', true],
  ['a ring whose closing edge crosses another', '0,0 4,0 0,4 4,4', true],
  ['a ring with a point on another edge', '0,0 4,0 4,4 2,0 0,4', true],
])('tells whether %s crosses itself', (_, text, expected) => {
  expect(isRingSelfCrossing(buildRing(text))).toBe(expected);
});

it.each([
  ['a triangle', '0,0 4,0 0,4', false],
  ['three points on a line', '0,0 1,1 2,2', true],
  ['one repeated point', '1,1 1,1 1,1', true],
])('tells whether %s is degenerate', (_, text, expected) => {
  expect(isRingDegenerate(buildRing(text))).toBe(expected);
});
