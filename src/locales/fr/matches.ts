export const matches = {
  score: '%{score} %',
  distance: 'env. %{distance}',
  nearby: 'Tout près',
  inCommon: 'En commun',
  cardLabel: '%{name}, %{details}, compatible à %{score} %, %{distance}',
  dogChoice: 'Rencontres pour',
  radiusTitle: 'Rayon des rencontres',
  radiusHint: 'Un chien apparaît s’il est dans votre rayon, et vous dans le sien.',
  offline: 'Connexion nécessaire pour actualiser. Vos invitations partiront au retour du réseau.',
  loadMoreError: 'La suite n’a pas pu être chargée.',
  noDog: {
    title: 'Présentez-nous votre chien',
    message: 'Son caractère et son énergie nous aident à lui trouver des copains près de chez vous.',
    action: 'Créer son profil',
  },
  hidden: {
    title: '%{name} est invisible',
    message:
      'Pour voir ses copains, montrez son profil aux chiens du quartier. Votre position est arrondie à 500 m, et jamais affichée.',
    action: 'Activer les rencontres',
  },
  moderatedAction: 'Voir son profil',
  noPosition: {
    title: 'Où vous promenez-vous ?',
    message:
      'Cabot cherche des copains autour de vous. Votre position est arrondie à 500 m, et jamais affichée.',
    action: 'Activer la position',
    unavailable: 'Votre position est introuvable. Vérifiez que la localisation du téléphone est activée.',
  },
  empty: {
    title: 'Personne à l’horizon',
    message: 'Aucun copain pour %{name} à moins de %{radius}.',
    maxRadiusMessage: 'Aucun copain pour %{name} pour l’instant. Revenez flairer bientôt.',
    widen: 'Élargir à %{radius}',
    refresh: 'Actualiser',
  },
  detail: {
    owner: 'avec %{name}',
    compatibility: 'Affinité avec %{name}',
    points: '%{points} sur %{maximum}',
    parts: { traits: 'Caractère', energy: 'Énergie', size: 'Taille', age: 'Âge' },
    sharedTraits: { one: '%{count} trait en commun', other: '%{count} traits en commun' },
    noSharedTrait: 'Aucun trait en commun',
    report: 'Signaler ce profil',
    block: 'Bloquer %{name}',
    missing: 'Ce chien ne figure plus dans vos rencontres.',
  },
};
