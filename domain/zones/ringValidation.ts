import type { Coordinates } from '../geo/coordinates';

type Segment = readonly [Coordinates, Coordinates];

/** Returns 1 if `point` is left of the segment's line, -1 if it is right of it, and 0 if it is on it. */
function getSide([start, end]: Segment, point: Coordinates): number {
  return Math.sign(
    (end.lon - start.lon) * (point.lat - start.lat) - (end.lat - start.lat) * (point.lon - start.lon),
  );
}

function doRangesOverlap(
  [firstStart, firstEnd]: Segment,
  [start, end]: Segment,
  axis: keyof Coordinates,
): boolean {
  return (
    Math.max(firstStart[axis], firstEnd[axis]) >= Math.min(start[axis], end[axis]) &&
    Math.max(start[axis], end[axis]) >= Math.min(firstStart[axis], firstEnd[axis])
  );
}

function doSegmentsIntersect(first: Segment, second: Segment): boolean {
  return (
    doRangesOverlap(first, second, 'lat') &&
    doRangesOverlap(first, second, 'lon') &&
    getSide(first, second[0]) * getSide(first, second[1]) <= 0 &&
    getSide(second, first[0]) * getSide(second, first[1]) <= 0
  );
}

/** Returns the edges of an open ring, without those of zero length. */
function getEdges(ring: readonly Coordinates[]): Segment[] {
  return ring
    .map((start, index): Segment => [start, ring[(index + 1) % ring.length] ?? start])
    .filter(([start, end]) => start.lat !== end.lat || start.lon !== end.lon);
}

/** Returns whether two edges of the open `ring` that are not adjacent cross or touch. */
export function isRingSelfCrossing(ring: readonly Coordinates[]): boolean {
  const edges = getEdges(ring);
  return edges.some((edge, index) =>
    edges.slice(index + 2, index === 0 ? -1 : undefined).some((other) => doSegmentsIntersect(edge, other)),
  );
}

/** Returns whether all points of `ring` are on one line, so that it encloses no area. */
export function isRingDegenerate(ring: readonly Coordinates[]): boolean {
  const [firstEdge] = getEdges(ring);
  return firstEdge === undefined || ring.every((point) => getSide(firstEdge, point) === 0);
}
