export const cityConfig = {
  name: 'Genève',
  timeZone: 'Europe/Zurich',
  functionsRegion: 'europe-west6',
  center: { lat: 46.2022, lon: 6.1457 },
  /** The canton and its surroundings. A position outside these bounds is far from the city. */
  bounds: { west: 5.8, south: 46.0, east: 6.6, north: 46.5 },
} as const;
