import type { LocationObject } from 'expo-location';

import type { Position } from '@domain/geo/position';

export function toPosition({ coords, timestamp }: LocationObject): Position {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // An unknown accuracy is 0 on Android and negative on iOS.
    accuracyMeters: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : Infinity,
    // iOS reports an unknown speed as -1.
    speedMetersPerSecond: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    measuredAt: timestamp,
  };
}
