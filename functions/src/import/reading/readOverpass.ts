import osm2geojson from 'osm2geojson-lite';
import { z } from 'zod';

import { ImportError } from '../importError';
import { getOsmPlaceCategory, getOsmZoneKind } from '../rows/osmTags';
import { assertRowCount } from './sourceTable';

const elementSchema = z.looseObject({
  type: z.string(),
  id: z.number(),
  tags: z.record(z.string(), z.string()).optional(),
  nodes: z.array(z.number()).optional(),
  members: z.array(z.looseObject({ type: z.string(), ref: z.number() })).optional(),
  center: z.object({ lat: z.number(), lon: z.number() }).optional(),
});

export const overpassSchema = z.object({ elements: z.array(elementSchema), remark: z.string().optional() });

type OsmElement = z.infer<typeof elementSchema>;

function getElementId({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

function getComponentIds({ nodes = [], members = [] }: OsmElement): string[] {
  return [...nodes.map((id) => `node/${id}`), ...members.map(({ type, ref }) => `${type}/${ref}`)];
}

/** "out body; >; out skel;" repeats an element without its tags when it is also part of another. */
function mergeDuplicates(elements: OsmElement[]): OsmElement[] {
  const elementsById = new Map<string, OsmElement>();
  for (const element of elements) {
    const id = getElementId(element);
    elementsById.set(id, { ...elementsById.get(id), ...element });
  }
  return [...elementsById.values()];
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

/** The converter joins whichever nodes and ways are present, which would give a wrong outline. */
function findCompleteIds(elements: OsmElement[]): Set<string> {
  const completeIds = new Set(elements.filter(({ type }) => type === 'node').map(getElementId));
  for (const way of elements.filter(({ type }) => type === 'way')) {
    if ('geometry' in way || way.nodes?.every((nodeId) => completeIds.has(`node/${nodeId}`))) {
      completeIds.add(getElementId(way));
    }
  }
  for (const relation of elements.filter(({ type }) => type === 'relation')) {
    const ways = relation.members?.filter(({ type }) => type === 'way');
    if (ways?.every((way) => 'geometry' in way || completeIds.has(`way/${way.ref}`))) {
      completeIds.add(getElementId(relation));
    }
  }
  return completeIds;
}

/** Returns one flat object per subject: its tags, `id` and `geometry`. */
export function readOverpassElements(response: z.infer<typeof overpassSchema>): Record<string, unknown>[] {
  // A query that runs out of time or memory still returns valid JSON, with the elements found so far.
  if (response.remark?.startsWith('runtime error')) {
    throw new ImportError('incompleteFile');
  }
  const elements = mergeDuplicates(response.elements);
  const subjects = selectSubjects(elements);
  assertRowCount(subjects.length);
  const completeIds = findCompleteIds(elements);
  const { features } = osm2geojson(
    { elements },
    { completeFeature: true, renderTagged: true, excludeWay: false },
  );
  const geometries = new Map(features.map(({ id, geometry }) => [id, geometry]));

  return subjects.map((element) => {
    const { tags, center } = element;
    const id = getElementId(element);
    const centerPoint = center && { type: 'Point', coordinates: [center.lon, center.lat] };
    return { ...tags, id, geometry: (completeIds.has(id) ? geometries.get(id) : undefined) ?? centerPoint };
  });
}
