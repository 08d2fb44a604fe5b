import proj4 from 'proj4';

import { type Bounds, type Coordinates, isWithinBounds } from '../../../../domain/geo/coordinates';
import { ImportError } from '../importError';

/** EPSG:2056. */
const LV95 =
  '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 ' +
  '+ellps=bessel +towgs84=674.374,15.056,405.346,0,0,0,0 +units=m +no_defs';

const lv95Converter = proj4(LV95, 'WGS84');

/** Six decimals are about 10 cm. Adding 0 turns -0 into 0. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)) + 0, lon: Number(lon.toFixed(6)) + 0 };
}

function isLv95(east: number, north: number): boolean {
  return east >= 2_400_000 && east <= 2_900_000 && north >= 1_000_000 && north <= 1_400_000;
}

/** Accepts degrees or LV95 metres. The two LV95 axes have disjoint ranges, so their order does not matter. */
export function toCoordinates(x: number, y: number): Coordinates {
  if (Math.abs(x) <= 180 && Math.abs(y) <= 180) {
    return roundCoordinates({ lat: y, lon: x });
  }
  const [east, north] = [Math.max(x, y), Math.min(x, y)];
  if (!isLv95(east, north)) {
    throw new ImportError('unknownProjection', { value: `${x}, ${y}` });
  }
  const projected = lv95Converter.forward({ x: east, y: north });
  return roundCoordinates({ lat: projected.y, lon: projected.x });
}

export function assertWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): void {
  if (!isWithinBounds({ lat, lon }, bounds)) {
    const isSwapped = isWithinBounds({ lat: lon, lon: lat }, bounds);
    throw new ImportError(isSwapped ? 'swappedCoordinates' : 'outOfBounds', { value: `${lat}, ${lon}` });
  }
}
