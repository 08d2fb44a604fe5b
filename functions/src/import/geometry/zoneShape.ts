import simplify from 'simplify-js';

import { isRingOutside } from '../../../../domain/editor/zoneShape';
import {
  type Coordinates,
  getBounds,
  getBoundsCenter,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from '../../../../domain/geo/coordinates';
import { MAX_RING_POINT_COUNT, type RedZoneFields } from '../../../../domain/zones/redZone';
import { isRingDegenerate, isRingSelfCrossing } from '../../../../domain/zones/ringValidation';
import type { MappedRow } from '../columns/mappedRow';
import { ImportError } from '../importError';
import { assertWithinBounds, roundCoordinates } from './projection';
import { readShape } from './readShape';

const INITIAL_TOLERANCE_METERS = 0.1;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Simplification can make a narrow ring cross itself at one tolerance and not at the next. */
const MAX_CANDIDATE_COUNT = 4;

interface PlanePoint {
  x: number;
  y: number;
}

function isSamePoint(left: Coordinates, right: Coordinates | undefined): boolean {
  return left.lat === right?.lat && left.lon === right.lon;
}

/** Drops repeated points, including the last one of a closed ring. */
function toOpenRing(points: Coordinates[]): Coordinates[] {
  return points.filter((point, index) => !isSamePoint(point, points[(index + 1) % points.length]));
}

function simplifyLine(points: PlanePoint[], toleranceMeters: number): PlanePoint[] {
  try {
    return simplify(points, toleranceMeters);
  } catch {
    // The algorithm is recursive, and overflows the stack on a line of many thousand sharp turns.
    throw new ImportError('invalidGeometry', { field: 'geometry' });
  }
}

/** Returns ever coarser forms of `ring` that fit in `MAX_RING_POINT_COUNT` points. */
function getSimplifiedRings(ring: Coordinates[]): Coordinates[][] {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(ring[0]?.lat ?? 0);
  const points = ring.map(({ lat, lon }) => ({
    x: lon * metersPerLongitudeDegree,
    y: lat * METERS_PER_LATITUDE_DEGREE,
  }));
  const candidates: Coordinates[][] = [];
  let toleranceMeters = INITIAL_TOLERANCE_METERS;
  while (candidates.length < MAX_CANDIDATE_COUNT) {
    const simplified = simplifyLine(points, toleranceMeters);
    if (simplified.length <= MAX_RING_POINT_COUNT) {
      candidates.push(
        simplified.map(({ x, y }) =>
          roundCoordinates({ lat: y / METERS_PER_LATITUDE_DEGREE, lon: x / metersPerLongitudeDegree }),
        ),
      );
    }
    toleranceMeters *= TOLERANCE_GROWTH_FACTOR;
  }
  return candidates;
}

function isValidRing(ring: Coordinates[]): boolean {
  return ring.length <= MAX_RING_POINT_COUNT && !isRingDegenerate(ring) && !isRingSelfCrossing(ring);
}

/** Simplification also removes the loops of a few centimetres that surveys and rounding leave. */
function toValidRing(ring: Coordinates[]): Coordinates[] {
  const validRing = isValidRing(ring) ? ring : getSimplifiedRings(ring).find(isValidRing);
  if (validRing === undefined) {
    throw new ImportError('selfCrossing', { field: 'geometry' });
  }
  return validRing;
}

/** Returns the rings of each polygon of the row. A closed line counts as a polygon. */
export function readPolygons(row: MappedRow): Coordinates[][][] {
  const shape = readShape(row);
  if ('polygons' in shape) {
    return shape.polygons;
  }
  if (!shape.lines.every((line) => line.length > 3 && line[0] && isSamePoint(line[0], line.at(-1)))) {
    throw new ImportError('notPolygon', { field: 'geometry' });
  }
  return shape.lines.map((line) => [line]);
}

export function toZoneShape(
  rings: Coordinates[][],
  row: MappedRow,
): Pick<RedZoneFields, 'polygon' | 'exclusions'> {
  const [outerRing = [], ...holes] = rings.map(toOpenRing);
  if (isRingDegenerate(outerRing)) {
    throw new ImportError('notPolygon', { field: 'geometry' });
  }
  assertWithinBounds(roundCoordinates(getBoundsCenter(getBounds(outerRing))), row.bounds);
  const polygon = toValidRing(outerRing);
  const exclusions: RedZoneFields['exclusions'] = [];
  for (const hole of holes.filter((ring) => !isRingDegenerate(ring)).map(toValidRing)) {
    // A hole that is only outside the simplified outline excludes nothing, and is dropped.
    if (!isRingOutside(hole, polygon)) {
      exclusions.push({ polygon: hole });
    } else if (isRingOutside(hole, outerRing)) {
      // Some exporters write the second part of an area as a hole, which would leave it without a ban.
      throw new ImportError('invalidGeometry', { field: 'geometry' });
    }
  }
  return { polygon, exclusions };
}
