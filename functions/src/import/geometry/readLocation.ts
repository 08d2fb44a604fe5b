import polylabel from 'polylabel';

import { type Coordinates, getBounds, getDistanceMeters } from '../../../../domain/geo/coordinates';
import type { MappedRow } from '../columns/mappedRow';
import { ImportError } from '../importError';
import { assertWithinBounds, roundCoordinates } from './projection';
import { readShape } from './readShape';

/** The precision of a polygon's inner point, as a fraction of the polygon's extent. */
const RELATIVE_PRECISION = 0.01;

function findLargest<Item>(items: Item[], getSize: (item: Item) => number): Item | undefined {
  return items.map((item) => ({ item, size: getSize(item) })).sort((left, right) => right.size - left.size)[0]
    ?.item;
}

function getLineLength(line: Coordinates[]): number {
  return line.reduce((sum, point, index) => sum + getDistanceMeters(line[index - 1] ?? point, point), 0);
}

function getLineMidpoint(line: Coordinates[]): Coordinates | undefined {
  let remainingMeters = getLineLength(line) / 2;
  for (const [index, end] of line.entries()) {
    const start = line[index - 1] ?? end;
    const length = getDistanceMeters(start, end);
    if (length > 0 && remainingMeters <= length) {
      const ratio = remainingMeters / length;
      return {
        lat: start.lat + (end.lat - start.lat) * ratio,
        lon: start.lon + (end.lon - start.lon) * ratio,
      };
    }
    remainingMeters -= length;
  }
  return line[0];
}

function getExtentDegrees([outerRing = []]: Coordinates[][]): number {
  const { west, south, east, north } = getBounds(outerRing);
  return Math.hypot(east - west, north - south);
}

/** Unlike a centroid, this point is inside the polygon even when it is concave or has holes. */
function getInnerPoint(rings: Coordinates[][]): Coordinates {
  const positions = rings.map((ring) => ring.map(({ lat, lon }): [number, number] => [lon, lat]));
  const [lon, lat] = polylabel(positions, getExtentDegrees(rings) * RELATIVE_PRECISION);
  return { lat, lon };
}

/** Returns the row's point, the middle of its longest line, or a point inside its largest polygon. */
export function readLocation(row: MappedRow): Coordinates {
  const shape = readShape(row);
  const point =
    'lines' in shape
      ? getLineMidpoint(findLargest(shape.lines, getLineLength) ?? [])
      : getInnerPoint(findLargest(shape.polygons, getExtentDegrees) ?? []);
  if (point === undefined) {
    throw new ImportError('missingCoordinates');
  }
  const location = roundCoordinates(point);
  assertWithinBounds(location, row.bounds);
  return location;
}
