import type { Coordinates } from '../../domain/geo/coordinates';
import { type BasemapLayer, getFeatures } from '../demoCity/basemap';
import { SMALL_PARK_OUTLINES } from '../demoCity/smallParkOutlines';
import { type Box, getBoundingBox, type Point, projectCoordinates } from './projection';

export const LAND_COLOR = '#EEF2E8';

const PARK_COLOR = '#D3E9CF';

const AREA_STYLES = [
  { layer: 'urban', color: '#F0EEEA' },
  { layer: 'park', color: PARK_COLOR },
  { layer: 'water', color: '#BBDDF5' },
] as const;

interface LineStyle {
  layer: BasemapLayer;
  color: string;
  /** The width in points at REFERENCE_ZOOM. */
  width: number;
  minZoom: number;
  /** The width of a border on both sides, which does not grow with the zoom. */
  casingWidth?: number;
}

const REFERENCE_ZOOM = 14;
const WIDTH_FACTOR_PER_ZOOM = 1.6;
const MIN_LINE_WIDTH = 0.8;
const CASING_COLOR = '#E4E1DB';

const MINOR_ROAD_STYLE: LineStyle = { layer: 'minorRoad', color: '#FFFFFF', width: 1.6, minZoom: 13 };

const LINE_STYLES: LineStyle[] = [
  { layer: 'railway', color: '#D6D3CE', width: 1.2, minZoom: 11 },
  { layer: 'secondaryRoad', color: CASING_COLOR, width: 2.8, casingWidth: 0.5, minZoom: 14 },
  { layer: 'majorRoad', color: CASING_COLOR, width: 4.4, casingWidth: 0.5, minZoom: 11 },
  { layer: 'secondaryRoad', color: '#FFFFFF', width: 2.8, minZoom: 12 },
  { layer: 'majorRoad', color: '#FFFFFF', width: 4.4, minZoom: 10 },
  { layer: 'motorway', color: '#FBE7BC', width: 5.5, minZoom: 8 },
];

export interface Shape {
  paths: Point[][];
  box: Box;
  color: string;
  /** Null for a filled area. */
  lineWidth: number | null;
}

function getLineWidth({ width, casingWidth = 0 }: LineStyle, zoom: number): number {
  return Math.max(MIN_LINE_WIDTH, width * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM)) + 2 * casingWidth;
}

function projectPath(path: Coordinates[], zoom: number): Point[] {
  return path.map((point) => projectCoordinates(point, zoom));
}

function projectArea(rings: Coordinates[][], color: string, zoom: number): Shape {
  const paths = rings.map((ring) => projectPath(ring, zoom));
  return { paths, box: getBoundingBox(paths.flat()), color, lineWidth: null };
}

function projectLines(style: LineStyle, zoom: number): Shape[] {
  if (zoom < style.minZoom) {
    return [];
  }
  const lineWidth = getLineWidth(style, zoom);
  return getFeatures(style.layer)
    .flatMap(({ paths }) => paths.map((path) => projectPath(path, zoom)))
    .map((path) => ({ paths: [path], box: getBoundingBox(path, lineWidth), color: style.color, lineWidth }));
}

/** Returns the areas and lines of the whole map at `zoom`, in drawing order. */
export function projectShapes(zoom: number): Shape[] {
  return [
    ...AREA_STYLES.flatMap(({ layer, color }) =>
      getFeatures(layer).map(({ paths }) => projectArea(paths, color, zoom)),
    ),
    ...projectLines(MINOR_ROAD_STYLE, zoom),
    ...SMALL_PARK_OUTLINES.map((outline) => projectArea([outline], PARK_COLOR, zoom)),
    ...LINE_STYLES.flatMap((style) => projectLines(style, zoom)),
  ];
}
