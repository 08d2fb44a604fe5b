import { z } from 'zod';

import type { Coordinates } from '../../../../domain/geo/coordinates';
import { type MappedRow, readText, readValue } from '../columns/mappedRow';
import { ImportError } from '../importError';
import { parseNumber } from '../values/scalarValues';
import { toCoordinates } from './projection';

const MAX_POSITION_LENGTH = 100;

/** Tried in order, until one gives two numbers: a comma is a separator only if nothing else is. */
const POSITION_SEPARATORS = [/[;/]/, /, /, / /, /,/];

const positionSchema = z.tuple([z.number(), z.number()], z.unknown());
const lineSchema = z.array(positionSchema).min(1);
const linesSchema = z.array(lineSchema).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: linesSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: linesSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(linesSchema).min(1) }),
]);

type Geometry = z.infer<typeof geometrySchema>;
type Position = z.infer<typeof positionSchema>;

/** A point is a line of one position. A polygon is its outer ring followed by its holes. */
export type Shape<Point = Coordinates> = { lines: Point[][] } | { polygons: Point[][][] };

function parseGeometry(text: string): Geometry | undefined {
  try {
    return geometrySchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

function toShape({ type, coordinates }: Geometry): Shape<Position> {
  switch (type) {
    case 'Point':
      return { lines: [[coordinates]] };
    case 'MultiPoint':
      return { lines: coordinates.map((position) => [position]) };
    case 'LineString':
      return { lines: [coordinates] };
    case 'MultiLineString':
      return { lines: coordinates };
    case 'Polygon':
      return { polygons: [coordinates] };
    case 'MultiPolygon':
      return { polygons: coordinates };
  }
}

/** Parses "lat, lon" into the GeoJSON order. */
function parsePosition(text: string): Position | undefined {
  const pair = text.slice(0, MAX_POSITION_LENGTH).replace(/[()[\]]/g, '');
  for (const separator of POSITION_SEPARATORS) {
    const [lat, lon, ...others] = pair.split(separator).map(parseNumber);
    if (lat !== undefined && lon !== undefined && others.length === 0) {
      return [lon, lat];
    }
  }
  return undefined;
}

function readPosition(row: MappedRow): Position | null | undefined {
  const lat = readValue(row, 'lat', parseNumber);
  const lon = readValue(row, 'lon', parseNumber);
  return typeof lat === 'number' && typeof lon === 'number'
    ? [lon, lat]
    : readValue(row, 'position', parsePosition);
}

function readSourceShape(row: MappedRow): Shape<Position> {
  const position = readText(row, 'geometry')?.startsWith('{') ? null : readPosition(row);
  if (position) {
    return { lines: [[position]] };
  }
  const geometry = readValue(row, 'geometry', parseGeometry, 'invalidGeometry');
  if (!geometry) {
    throw new ImportError('missingCoordinates');
  }
  return toShape(geometry);
}

/** Returns the row's geometry, or else its position, in degrees. */
export function readShape(row: MappedRow): Shape {
  const shape = readSourceShape(row);
  const convertLine = (line: Position[]): Coordinates[] =>
    line.map(([x, y]) => (row.swapCoordinates ? toCoordinates(y, x) : toCoordinates(x, y)));
  return 'lines' in shape
    ? { lines: shape.lines.map(convertLine) }
    : { polygons: shape.polygons.map((rings) => rings.map(convertLine)) };
}
