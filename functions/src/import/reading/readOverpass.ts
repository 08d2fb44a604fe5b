import osm2geojson from 'osm2geojson-lite';
import { z } from 'zod';

import { getOsmPlaceCategory, getOsmZoneKind } from '../kinds/osmTags';
import { assertRowCount } from './sourceTable';

const elementSchema = z.looseObject({
  type: z.string(),
  id: z.number(),
  tags: z.record(z.string(), z.string()).optional(),
  nodes: z.array(z.number()).optional(),
  members: z.array(z.looseObject({ type: z.string(), ref: z.number() })).optional(),
  center: z.object({ lat: z.number(), lon: z.number() }).optional(),
});

export const overpassSchema = z.object({ elements: z.array(elementSchema) });

type OsmElement = z.infer<typeof elementSchema>;

function getElementId({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

function getComponentIds({ nodes = [], members = [] }: OsmElement): string[] {
  return [...nodes.map((id) => `node/${id}`), ...members.map(({ type, ref }) => `${type}/${ref}`)];
}

/** A gate or a footpath is in the file only because it is part of an outline. */
function selectSubjects(elements: OsmElement[]): OsmElement[] {
  const componentIds = new Set(elements.flatMap(getComponentIds));
  return elements.filter((element) => {
    const tags = new Map(Object.entries(element.tags ?? {}));
    const isContent = getOsmPlaceCategory(tags) !== undefined || getOsmZoneKind(tags) !== undefined;
    return isContent || (tags.size > 0 && !componentIds.has(getElementId(element)));
  });
}

/** Returns one flat object per subject: its tags, `id` and `geometry`. */
export function readOverpassElements(elements: OsmElement[]): Record<string, unknown>[] {
  const subjects = selectSubjects(elements);
  assertRowCount(subjects.length);
  const elementIds = new Set(elements.map(getElementId));
  const { features } = osm2geojson(
    { elements },
    { completeFeature: true, renderTagged: true, excludeWay: false },
  );
  const geometries = new Map(features.map(({ id, geometry }) => [id, geometry]));

  return subjects.map((element) => {
    const { tags, center, nodes = [] } = element;
    const id = getElementId(element);
    // The converter joins whichever nodes are present, which would give a wrong outline.
    const isComplete = 'geometry' in element || nodes.every((nodeId) => elementIds.has(`node/${nodeId}`));
    const centerPoint = center && { type: 'Point', coordinates: [center.lon, center.lat] };
    return { ...tags, id, geometry: (isComplete ? geometries.get(id) : undefined) ?? centerPoint };
  });
}
