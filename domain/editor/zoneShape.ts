import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import { MAX_RING_POINT_COUNT, type RedZone } from '../zones/redZone';
import { isRingDegenerate, isRingSelfCrossing } from '../zones/ringValidation';
import { isPointInZone } from '../zones/zoneIndex';

export const MIN_RING_POINT_COUNT = 3;

export type Ring = Coordinates[];
export type ZoneShape = Pick<RedZone, 'polygon' | 'exclusions'>;

type RingProblem = 'tooFewPoints' | 'tooManyPoints' | 'noArea' | 'selfCrossing' | 'outsideZone';

export interface ShapeProblem {
  type: RingProblem;
  /** The index in the result of `toRings`. */
  ringIndex: number;
}

/** Returns the outline at index 0, followed by the exclusions. */
export function toRings({ polygon, exclusions }: ZoneShape): Ring[] {
  return [polygon, ...exclusions.map((exclusion) => exclusion.polygon)];
}

export function toShape([polygon = [], ...exclusionRings]: readonly Ring[]): ZoneShape {
  return { polygon, exclusions: exclusionRings.map((ring) => ({ polygon: ring })) };
}

function findRingProblem(ring: Ring): RingProblem | null {
  if (ring.length < MIN_RING_POINT_COUNT) {
    return 'tooFewPoints';
  }
  if (ring.length > MAX_RING_POINT_COUNT) {
    return 'tooManyPoints';
  }
  if (isRingDegenerate(ring)) {
    return 'noArea';
  }
  return isRingSelfCrossing(ring) ? 'selfCrossing' : null;
}

/** True if no point of `ring` is within `outline`. An exclusion may extend past its outline. */
export function isRingOutside(ring: Ring, outline: Ring): boolean {
  return !ring.some((point) => isPointInZone(point, toShape([outline])));
}

export function findShapeProblem(shape: ZoneShape): ShapeProblem | null {
  for (const [ringIndex, ring] of toRings(shape).entries()) {
    const type = findRingProblem(ring);
    if (type !== null) {
      return { type, ringIndex };
    }
    if (ringIndex > 0 && isRingOutside(ring, shape.polygon)) {
      return { type: 'outsideZone', ringIndex };
    }
  }
  return null;
}

/** Inserts `point` into the edge of `ring` that it lengthens least. */
export function insertPoint(ring: Ring, point: Coordinates): Ring {
  const addedLengths = ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length] ?? start;
    return getDistanceMeters(start, point) + getDistanceMeters(point, end) - getDistanceMeters(start, end);
  });
  const insertionIndex = addedLengths.indexOf(Math.min(...addedLengths)) + 1;
  return [...ring.slice(0, insertionIndex), point, ...ring.slice(insertionIndex)];
}
