import { type BasemapLayer, getFeatures } from '../demoCity/basemap';
import { type Box, getBoundingBox, type Point, projectCoordinates } from './projection';

export const LAND_COLOR = '#EEF2E8';

const AREA_STYLES = [
  { layer: 'urban', color: '#F0EEEA' },
  { layer: 'park', color: '#D3E9CF' },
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

const LINE_STYLES: LineStyle[] = [
  { layer: 'minorRoad', color: '#FFFFFF', width: 1.6, minZoom: 13 },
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

function projectLayer(layer: BasemapLayer, zoom: number): Point[][][] {
  return getFeatures(layer).map(({ paths }) =>
    paths.map((path) => path.map((point) => projectCoordinates(point, zoom))),
  );
}

/** Returns the areas and lines of the whole map at `zoom`, in drawing order. */
export function projectShapes(zoom: number): Shape[] {
  const areas = AREA_STYLES.flatMap(({ layer, color }) =>
    projectLayer(layer, zoom).map((paths) => ({
      paths,
      box: getBoundingBox(paths.flat()),
      color,
      lineWidth: null,
    })),
  );
  const lines = LINE_STYLES.filter(({ minZoom }) => zoom >= minZoom).flatMap((style) => {
    const lineWidth = getLineWidth(style, zoom);
    return projectLayer(style.layer, zoom)
      .flat()
      .map((path) => ({
        paths: [path],
        box: getBoundingBox(path, lineWidth),
        color: style.color,
        lineWidth,
      }));
  });
  return [...areas, ...lines];
}
