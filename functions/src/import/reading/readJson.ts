import { z } from 'zod';

import { ImportError } from '../importError';
import { overpassSchema, readOverpassElements } from './readOverpass';
import { assertRowCount, cleanCell, type SourceTable } from './sourceTable';

/** WGS 84, the European and French systems that agree with it to a metre, and Swiss LV95. */
const KNOWN_CRS_NAME = /(CRS84|\b(4326|4258|4171|2056))$/;

const objectSchema = z.record(z.string(), z.unknown());

const tableSchema = objectSchema.array().min(1);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: objectSchema.nullish().catch(null),
  geometry: z.unknown().optional(),
});

const featureCollectionSchema = z.object({
  features: z.array(featureSchema.catch({})),
  crs: z
    .object({ properties: z.object({ name: z.string() }) })
    .optional()
    .catch(undefined),
});

type JsonObject = z.infer<typeof objectSchema>;

function formatValue(value: unknown): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value) && value.every((item) => typeof item !== 'object')) {
    return cleanCell(value.join('; '));
  }
  return typeof value === 'string' ? cleanCell(value) : JSON.stringify(value);
}

/** Gives an OpenStreetMap feature the id "way/123", whichever way its exporter wrote it. */
function flattenFeature({ id, properties, geometry }: z.infer<typeof featureSchema>): JsonObject {
  const { '@type': osmType, '@id': osmId, ...tags } = properties ?? {};
  const osmReference = [osmType, osmId].map(formatValue).filter(Boolean).join('/');
  return { ...tags, id: osmReference || (tags.id ?? id), geometry };
}

function getObjects(json: unknown): JsonObject[] {
  const collection = featureCollectionSchema.safeParse(json).data;
  if (collection !== undefined) {
    const crsName = collection.crs?.properties.name;
    if (crsName !== undefined && !KNOWN_CRS_NAME.test(crsName)) {
      throw new ImportError('unknownProjection', { value: crsName });
    }
    return collection.features.map(flattenFeature);
  }
  const overpass = overpassSchema.safeParse(json).data;
  if (overpass !== undefined) {
    return readOverpassElements(overpass);
  }
  const feature = featureSchema.extend({ type: z.literal('Feature') }).safeParse(json).data;
  if (feature !== undefined) {
    return [flattenFeature(feature)];
  }
  // A portal's table is an array of objects, at the top level or under one key.
  const candidates = [json, ...Object.values(objectSchema.safeParse(json).data ?? {})];
  const table = candidates.map((candidate) => tableSchema.safeParse(candidate).data).find(Boolean);
  if (table === undefined) {
    throw new ImportError('unreadableFile');
  }
  return table;
}

function toSourceTable(objects: JsonObject[]): SourceTable {
  assertRowCount(objects.length);
  const columns = new Set<string>();
  const rows = objects.map((object, index) => {
    const cells = new Map<string, string>();
    for (const [column, value] of Object.entries(object)) {
      const text = formatValue(value);
      if (text !== '') {
        cells.set(column, text);
        columns.add(column);
      }
    }
    return { number: index + 1, cells, hasExtraCells: false };
  });
  return { columns: [...columns], hasHeader: true, rows };
}

/** Reads GeoJSON, Overpass JSON or a table of objects. */
export function readJson(text: string): SourceTable {
  try {
    return toSourceTable(getObjects(JSON.parse(text)));
  } catch (error) {
    // Invalid syntax, excessive nesting and malformed OpenStreetMap elements all throw here.
    throw error instanceof ImportError ? error : new ImportError('unreadableFile');
  }
}
