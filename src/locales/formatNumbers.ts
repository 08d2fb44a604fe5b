import { translate } from './translate';

const WALKING_METERS_PER_MINUTE = 75;
const MAX_WALKING_MINUTES = 45;

const integerFormat = new Intl.NumberFormat('fr-FR', { maximumFractionDigits: 0 });
const oneDecimalFormat = new Intl.NumberFormat('fr-FR', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatOneDecimal(value: number): string {
  return oneDecimalFormat.format(value);
}

export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (roundedMeters < 1000) {
    return `${roundedMeters}\u00a0m`;
  }
  const distanceKm = distanceMeters / 1000;
  return `${distanceKm < 10 ? formatOneDecimal(distanceKm) : formatInteger(distanceKm)}\u00a0km`;
}

/** Appends the walking time when the distance is walkable. */
export function formatTrip(distanceMeters: number): string {
  const distance = formatDistance(distanceMeters);
  const minutes = Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE) || 1;
  return minutes > MAX_WALKING_MINUTES ? distance : translate('common.walkingTrip', { distance, minutes });
}
