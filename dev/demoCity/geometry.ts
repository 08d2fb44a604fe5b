import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import {
  type Coordinates,
  getBounds,
  getBoundsCenter,
  getDistanceMeters,
  getMetersPerLongitudeDegree,
  isWithinBounds,
  METERS_PER_LATITUDE_DEGREE,
} from '../../domain/geo/coordinates';
import { type BasemapLayer, getFeaturePath, getFeatures } from './basemap';

export interface PathSample {
  position: Coordinates;
  /** Radians counterclockwise from east, as is every angle in this module. */
  angle: number;
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function movePosition({ lat, lon }: Coordinates, distanceMeters: number, angle: number): Coordinates {
  return {
    lat: roundDegrees(lat + (distanceMeters * Math.sin(angle)) / METERS_PER_LATITUDE_DEGREE),
    lon: roundDegrees(lon + (distanceMeters * Math.cos(angle)) / getMetersPerLongitudeDegree(lat)),
  };
}

export function createRectangle(
  center: Coordinates,
  lengthMeters: number,
  widthMeters: number,
  angleDegrees: number,
): Coordinates[] {
  const angle = (angleDegrees * Math.PI) / 180;
  const cornerAngle = Math.atan2(widthMeters, lengthMeters);
  const radiusMeters = Math.hypot(lengthMeters, widthMeters) / 2;
  return [cornerAngle, Math.PI - cornerAngle, Math.PI + cornerAngle, -cornerAngle].map((offset) =>
    movePosition(center, radiusMeters, angle + offset),
  );
}

export function getFeatureCenter(name: string): Coordinates {
  const { lat, lon } = getBoundsCenter(getBounds(getFeaturePath(name)));
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Returns evenly spaced positions along `path`, from its start. */
export function samplePath(path: readonly Coordinates[], spacingMeters: number): PathSample[] {
  const samples: PathSample[] = [];
  let offsetMeters = 0;
  for (const [index, end] of path.slice(1).entries()) {
    const start = path[index] ?? end;
    const lengthMeters = getDistanceMeters(start, end);
    const angle = Math.atan2(
      (end.lat - start.lat) * METERS_PER_LATITUDE_DEGREE,
      (end.lon - start.lon) * getMetersPerLongitudeDegree(start.lat),
    );
    for (; offsetMeters < lengthMeters; offsetMeters += spacingMeters) {
      samples.push({ position: movePosition(start, offsetMeters, angle), angle });
    }
    offsetMeters -= lengthMeters;
  }
  return samples;
}

function createLayerPredicate(layer: BasemapLayer): (point: Coordinates) => boolean {
  const areas = getFeatures(layer).map(({ paths }) => ({
    bounds: getBounds(paths.flat()),
    coordinates: paths.map((ring) => ring.map(({ lat, lon }) => [lon, lat])),
  }));
  return (point) =>
    areas.some(
      ({ bounds, coordinates }) =>
        isWithinBounds(point, bounds) &&
        booleanPointInPolygon([point.lon, point.lat], { type: 'Polygon', coordinates }),
    );
}

export const isInWater = createLayerPredicate('water');
export const isInPark = createLayerPredicate('park');
export const isInUrbanArea = createLayerPredicate('urban');
