import { z } from 'zod';

import type { Coordinates } from '../../domain/geo/coordinates';
import basemapGeoJson from './basemap.json';

const layerSchema = z.enum([
  'urban',
  'park',
  'water',
  'minorRoad',
  'railway',
  'secondaryRoad',
  'majorRoad',
  'motorway',
  'districtLabel',
  'townLabel',
  'waterLabel',
]);

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon }));
const lineSchema = z.array(positionSchema);

const featureSchema = z.object({
  properties: z.object({ layer: layerSchema, name: z.string().default('') }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema.transform((point) => [[point]]) }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema.transform((line) => [line]) }),
    z.object({ type: z.enum(['MultiLineString', 'Polygon']), coordinates: z.array(lineSchema) }),
  ]),
});

export type BasemapLayer = z.infer<typeof layerSchema>;

export interface BasemapFeature {
  layer: BasemapLayer;
  /** Empty for an unnamed feature. */
  name: string;
  /** A polygon's rings (the outer ring first), a road's lines, or a label's single position. */
  paths: Coordinates[][];
}

const features: BasemapFeature[] = z
  .object({ features: z.array(featureSchema) })
  .parse(basemapGeoJson)
  .features.map(({ properties, geometry }) => ({
    layer: properties.layer,
    name: properties.name.replaceAll("'", '’'),
    paths: geometry.coordinates,
  }));

export function getFeatures(...layers: BasemapLayer[]): BasemapFeature[] {
  return layers.flatMap((layer) => features.filter((feature) => feature.layer === layer));
}

/** Returns a named park's outline or a named street's line. */
export function getFeaturePath(name: string): Coordinates[] {
  const featurePath = features.find((feature) => feature.name === name)?.paths[0];
  if (!featurePath) {
    throw new Error(`name must match a basemap feature, received "${name}"`);
  }
  return featurePath;
}
