import { Platform } from 'react-native';

import type { Coordinates } from '@domain/geo/coordinates';

import { openUrl } from '../app/openUrl';

export function openDirections({ lat, lon }: Coordinates): void {
  openUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lon}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`,
  );
}

/** Returns a link that opens on any phone, with or without Cabot. */
export function getShareableMapUrl({ lat, lon }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lon}`;
}
