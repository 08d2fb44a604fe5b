export const map = {
  layers: {
    parks: 'Parcs',
    beaches: 'Plages',
    venues: 'Restos & bars',
    redZones: 'Zones rouges',
  },
  showList: 'Liste',
  showMap: 'Carte',
  cluster: {
    one: 'Groupe de %{count} lieu',
    other: 'Groupe de %{count} lieux',
  },
  placesHere: {
    one: '%{count} lieu ici',
    other: '%{count} lieux ici',
  },
  attribution: {
    mapbox: '© Mapbox',
    openStreetMap: '© OpenStreetMap',
    improve: 'Améliorer cette carte',
  },
  status: {
    loading: 'Chargement des lieux…',
    offline: 'Hors ligne · lieux enregistrés',
    noMatch: 'Aucun lieu ne correspond à vos filtres.',
    errorTitle: 'Lieux indisponibles',
  },
  locate: {
    label: 'Me localiser',
    disabled: 'Activez la localisation dans les réglages du téléphone.',
    failed: 'Votre position est introuvable pour l’instant.',
    farAway: 'Vous êtes loin de %{city} : voici le centre-ville.',
  },
  list: {
    aroundYou: 'Autour de vous',
    aroundCenter: 'Autour du centre',
    count: {
      one: '%{total} lieu',
      other: '%{total} lieux',
    },
    zoneCount: { one: '%{total} zone rouge', other: '%{total} zones rouges' },
    emptyTitle: 'Rien à flairer ici',
    emptyMessage: 'Aucun lieu ne correspond à ces catégories et à ces filtres.',
    reset: 'Réinitialiser les filtres',
  },
  filters: {
    title: 'Filtres',
    active: {
      one: 'Filtres, %{count} actif',
      other: 'Filtres, %{count} actifs',
    },
    inside: 'Chiens admis en salle',
    dogSize: 'Taille de votre chien',
    anySize: 'Toutes',
    fenced: 'Espace clôturé',
    show: {
      one: 'Voir %{total} lieu',
      other: 'Voir %{total} lieux',
    },
  },
  search: {
    placeholder: 'Un lieu, une adresse…',
    clearAddress: 'Effacer l’adresse',
    forbidden: 'Zone rouge · interdit aux chiens',
    kinds: {
      place: 'Lieu',
      street: 'Adresse',
      district: 'Quartier',
      commune: 'Commune',
    },
    idleTitle: 'Où allez-vous ?',
    idleMessage: 'Cherchez un parc, un restaurant, une rue ou une commune.',
    emptyTitle: 'Aucun résultat',
    emptyMessage: 'Essayez avec moins de mots, ou avec le nom de la rue.',
    failed: 'La recherche des rues ne répond pas. Seuls les lieux enregistrés s’affichent.',
    offline: 'Sans connexion, la recherche porte sur les lieux enregistrés, pas sur les rues.',
  },
};
