import { formatDistance } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';

export function formatScore(score: number): string {
  return translate('matches.score', { score });
}

/** "env. 1 km", "env. 2,5 km" */
export function formatApproxDistance(distanceMeters: number): string {
  if (distanceMeters === 0) {
    return translate('matches.nearby');
  }
  const isWholeKm = distanceMeters % 1000 === 0;
  const distance = isWholeKm ? `${distanceMeters / 1000}\u00a0km` : formatDistance(distanceMeters);
  return translate('matches.distance', { distance });
}
