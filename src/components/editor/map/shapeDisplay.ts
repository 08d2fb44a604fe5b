import { MIN_RING_POINT_COUNT, type ShapeProblem, type ZoneShape } from '@domain/editor/zoneShape';
import type { MapPolygon } from '@domain/map/mapFeatures';

import { translate } from '@/locales/translate';

export function getRingLabel(ringIndex: number): string {
  return ringIndex === 0
    ? translate('editor.shape.outline')
    : translate('editor.shape.exclusion', { position: ringIndex });
}

export function formatShapeProblem({ type, ringIndex }: ShapeProblem): string {
  const problem = translate(`editor.shape.problems.${type}`);
  return ringIndex === 0 ? problem : `${getRingLabel(ringIndex)} · ${problem}`;
}

/** Leaves out unfinished rings, which the native maps reject. */
export function toMapPolygons({ polygon, exclusions }: ZoneShape): MapPolygon[] {
  if (polygon.length < MIN_RING_POINT_COUNT) {
    return [];
  }
  const finishedExclusions = exclusions.filter(
    (exclusion) => exclusion.polygon.length >= MIN_RING_POINT_COUNT,
  );
  return [{ id: 'draft', name: getRingLabel(0), polygon, exclusions: finishedExclusions, isInSeason: true }];
}
