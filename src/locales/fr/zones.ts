export const zones = {
  redZone: 'Zone rouge',
  allYear: 'Interdit toute l’année',
  season: 'Interdit du %{start} au %{end}',
  outOfSeason: 'Hors saison',
};
