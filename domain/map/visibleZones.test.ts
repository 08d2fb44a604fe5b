import { buildRedZone, ZONE_CENTER } from '../../testing/records';
import { createZoneIndex } from '../zones/zoneIndex';
import { getViewport } from './viewport';
import { getVisibleZones } from './visibleZones';

it.each([
  [15, 1],
  [9, 0],
])('at zoom %d, draws %d zone of 200 meters', (zoom, expectedCount) => {
  const viewport = getViewport({ center: ZONE_CENTER, zoom }, { width: 390, height: 844 });

  expect(getVisibleZones(createZoneIndex([buildRedZone()]), viewport)).toHaveLength(expectedCount);
});
