import { cityConfig } from '../cityConfig';
import {
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from '../geo/coordinates';

export const GRID_STEP_METERS = 500;

const LATITUDE_STEP = GRID_STEP_METERS / METERS_PER_LATITUDE_DEGREE;
const LONGITUDE_STEP = GRID_STEP_METERS / getMetersPerLongitudeDegree(cityConfig.center.lat);

export interface GridCell {
  row: number;
  column: number;
}

export function getGridCell({ lat, lon }: Coordinates): GridCell {
  return { row: Math.round(lat / LATITUDE_STEP), column: Math.round(lon / LONGITUDE_STEP) };
}

export function getGridCellCenter({ row, column }: GridCell): Coordinates {
  return { lat: row * LATITUDE_STEP, lon: column * LONGITUDE_STEP };
}

/** Returns the centre of the 500 m cell that contains `position`. */
export function snapToGrid(position: Coordinates): Coordinates {
  return getGridCellCenter(getGridCell(position));
}
