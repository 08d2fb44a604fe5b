import { getCameraAboveSheet } from './viewport';

const ZONE_BOUNDS = { west: 6.14, south: 46.2, east: 6.143, north: 46.201 };

it.each([
  [844, 16],
  [568, 15],
])('frames a zone above a sheet on a screen %i points high at zoom %i', (screenHeight, expectedZoom) => {
  expect(getCameraAboveSheet(ZONE_BOUNDS, screenHeight).zoom).toBe(expectedZoom);
});
