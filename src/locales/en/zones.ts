export const zones = {
  redZone: 'Red zone',
  allYear: 'Forbidden all year',
  season: 'Forbidden from %{start} to %{end}',
  outOfSeason: 'Out of season',
  alternative: 'Where to go instead',
  navigate: 'Go there',
  report: 'Report',
  missingTitle: 'Zone not found',
  missingMessage: 'This zone is no longer on the map. The signs on site prevail.',
};
