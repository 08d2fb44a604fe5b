export const zones = {
  redZone: 'Red zone',
  allYear: 'Forbidden all year',
  season: 'Forbidden from %{start} to %{end}',
  outOfSeason: 'Out of season',
};
