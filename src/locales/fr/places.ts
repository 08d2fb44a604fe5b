export const places = {
  categories: {
    park: 'Parc',
    offleash: 'Espace de liberté',
    beach: 'Baignade',
    restaurant: 'Restaurant',
    bar: 'Bar',
  },
  noRatings: 'Pas encore d’avis',
  photo: 'Photo %{position} sur %{total}',
  unknownPolicy: 'Accueil à confirmer',
  unknownPolicyMessage: 'Nous ne savons pas encore si les chiens sont admis ici. Demandez avant d’entrer.',
  unknownAccess: 'Accès à confirmer',
  insideRedZone: 'Interdit aux chiens : %{zone}',
  missingTitle: 'Ce lieu n’est plus sur la carte',
  missingMessage: 'Il a peut-être fermé, ou n’accueille plus les chiens.',
  policy: {
    inside: 'En salle',
    accepted: 'Accepté',
    terraceOnly: 'Terrasse seule',
    waterBowl: 'Gamelle d’eau',
    size: 'Taille',
  },
  maxSizes: {
    s: 'Petits chiens',
    m: 'Petits et moyens',
    l: 'Sans limite',
  },
  tags: {
    waterBowl: 'Gamelle',
    fenced: 'Clôturé',
    unfenced: 'Non clôturé',
    waterPoint: 'Point d’eau',
    waterAccess: 'Accès à l’eau',
    offLeash: 'Sans laisse',
    onLeash: 'En laisse',
  },
  rules: {
    unverified: {
      title: 'Accès à confirmer',
      message:
        'Nous n’avons pas vérifié ce lieu, et certains sont interdits aux chiens. Lisez les panneaux à l’entrée.',
    },
    leash: {
      title: 'En laisse, sur les allées',
      message: 'La laisse est obligatoire dans les parcs et les promenades.',
    },
    lawns: {
      title: 'Pelouses interdites',
      message: 'Le règlement cantonal interdit aux chiens les pelouses, les massifs et les places de jeux.',
    },
    offLeash: {
      title: 'Sans laisse',
      message: 'Dans le périmètre signalé, et toujours sous votre contrôle.',
    },
    waterAccess: {
      title: 'Accès à l’eau',
      message: 'Les règles changent selon la rive et la saison : les panneaux sur place font foi.',
    },
  },
};
