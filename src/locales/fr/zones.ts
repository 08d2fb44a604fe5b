export const zones = {
  redZone: 'Zone rouge',
  allYear: 'Interdit toute l’année',
  season: 'Interdit du %{start} au %{end}',
  outOfSeason: 'Hors saison',
  alternative: 'Où aller à la place',
  navigate: 'Y aller',
  report: 'Signaler',
  missingTitle: 'Zone introuvable',
  missingMessage: 'Cette zone ne figure plus sur la carte. La signalisation sur place fait foi.',
};
