import { useShallow } from 'zustand/react/shallow';

import { cityConfig } from '@domain/cityConfig';
import { type Coordinates, isWithinBounds } from '@domain/geo/coordinates';

import { usePositionStore } from '@/stores/position';

/** Four decimals are about 10 m. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 10_000) / 10_000;
}

/**
 * Returns the user's position, or null when it is unknown or far from the city.
 * It is rounded so that a stationary phone causes no render.
 */
export function useCityPosition(): Coordinates | null {
  return usePositionStore(
    useShallow(({ position }) =>
      position !== null && isWithinBounds(position, cityConfig.bounds)
        ? { lat: roundDegrees(position.lat), lon: roundDegrees(position.lon) }
        : null,
    ),
  );
}
