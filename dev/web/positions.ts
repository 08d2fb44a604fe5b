import { cityConfig } from '../../domain/cityConfig';

/** Positions in the demo city, for the panel and the end-to-end tests. */
export const POSITIONS = {
  cityCenter: { label: 'City centre', ...cityConfig.center },
  insideRedZone: { label: 'In Parc Gourgas (red zone)', lat: 46.1985, lon: 6.13675 },
  besideRedZone: { label: 'Beside Parc Gourgas', lat: 46.1992, lon: 6.1382 },
  park: { label: 'Parc Bertrand', lat: 46.1921, lon: 6.1585 },
  farAway: { label: 'Zurich (far away)', lat: 47.3769, lon: 8.5417 },
};
