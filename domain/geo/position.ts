import type { Coordinates } from './coordinates';

/** One reading of the device's location. */
export interface Position extends Coordinates {
  accuracyMeters: number;
  speedMetersPerSecond: number | null;
  measuredAt: number;
}
