export const legal = {
  privacy: {
    title: 'Confidentialité',
    position: {
      title: 'Votre position',
      text: 'Votre position exacte ne quitte pas votre téléphone : les distances et les alertes de zone rouge y sont calculées.\n\nSi vous utilisez les rencontres, Cabot enregistre une position arrondie à environ 500 m. Les autres n’en voient qu’une distance approximative. Cette position est effacée quand vous masquez ou supprimez votre dernier chien visible.',
    },
    account: {
      title: 'Votre compte',
      text: 'Nous conservons votre adresse e-mail, votre prénom, votre langue, votre réglage d’alertes, vos événements enregistrés et vos dates d’inscription et de dernière connexion. Votre adresse n’est jamais montrée aux autres.\n\nPour limiter les abus, une demande de lien de connexion laisse, deux jours au plus, votre adresse e-mail et une empreinte de votre adresse IP.',
    },
    dogs: {
      title: 'Vos chiens',
      text: 'Nous conservons leur nom, leur race, leur date de naissance, leur sexe, leur taille, leur énergie, leur caractère, leur rayon de rencontre et leur photo, sans ses métadonnées. Vos amis les voient. Les autres maîtres ne voient un chien, avec votre prénom, que si vous le rendez visible dans les rencontres.',
    },
    friends: {
      title: 'Vos amis et vos balades',
      text: 'Nous conservons vos demandes, vos amitiés, vos blocages et le code temporaire de votre QR. Le lieu, l’heure, le mot et les réponses d’une balade ne sont visibles que de son hôte et de ses invités, et sont effacés environ une semaine après. Les images de la caméra, quand vous scannez un code, ne sont ni gardées ni envoyées.',
    },
    contributions: {
      title: 'Vos avis et signalements',
      text: 'Vos avis sont publics et signés de votre prénom. Vos signalements ne sont lus que par l’équipe de Cabot. Nous conservons aussi ceux qui vous concernent, jusqu’à leur traitement, et la trace d’un contenu masqué.',
    },
    device: {
      title: 'Sur votre téléphone',
      text: 'Les lieux, les zones, les offres, l’agenda, les infos, vos réglages, l’heure des dernières alertes et vos envois en attente y sont gardés pour fonctionner sans réseau. Votre prénom, votre adresse e-mail, vos chiens, vos avis et vos événements enregistrés y restent jusqu’à la déconnexion. Avec la position en arrière-plan, deux positions récentes y sont gardées pour les alertes. Les notifications sont créées par le téléphone lui-même.',
    },
    providers: {
      title: 'Nos prestataires',
      text: 'Google (Firebase) héberge les comptes et les données, et peut les traiter hors de Suisse. Un service de messagerie achemine nos e-mails. Mapbox et le service de cartes du téléphone reçoivent votre adresse IP et la zone affichée. Le texte d’une recherche d’adresse est envoyé à notre serveur.\n\nCabot ne vend aucune donnée et ne contient aucun traceur publicitaire.',
    },
    rights: {
      title: 'Vos droits',
      text: 'Dans Mon compte, vous pouvez corriger votre prénom, exporter vos données et supprimer votre compte. Vos données sont conservées jusqu’à cette suppression, qui est immédiate. Seul un identifiant technique subsiste quelques jours, pour refuser vos anciennes sessions.',
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    service: {
      title: 'Le service',
      text: 'Cabot est un guide gratuit pour les propriétaires de chiens. La carte, les alertes, les offres, l’agenda et les infos s’utilisent sans compte.',
    },
    accuracy: {
      title: 'Les panneaux font foi',
      text: 'Nos informations sont indicatives et peuvent être incomplètes ou dépassées. Une alerte peut arriver en retard ou manquer, et l’absence de zone rouge ne signifie pas que les chiens sont admis. Les panneaux et les textes officiels priment. Les infos ne remplacent ni un vétérinaire ni un conseil juridique.',
    },
    account: {
      title: 'Votre compte',
      text: 'Votre compte est personnel : utilisez une adresse qui vous appartient et gardez vos accès pour vous. Vous pouvez le supprimer à tout moment.',
    },
    conduct: {
      title: 'Ce que vous publiez',
      text: 'Vos avis et vos photos restent à vous, et vous nous autorisez à les afficher dans Cabot. Aucun contenu injurieux, trompeur, publicitaire ou illégal n’est toléré, ni aucun harcèlement. Vous pouvez signaler un contenu et bloquer une personne. Nous pouvons masquer un contenu ou suspendre un compte.',
    },
    meetings: {
      title: 'Les rencontres',
      text: 'Cabot ne vérifie ni l’identité des maîtres ni le caractère des chiens. Le score de compatibilité n’est qu’une indication. Retrouvez-vous dans un lieu public : chacun reste responsable de son chien.',
    },
    offers: {
      title: 'Offres et événements',
      text: 'Les commerces et les organisateurs répondent seuls de leurs offres et de leurs événements. Aucun paiement ne passe par Cabot.',
    },
    changes: {
      title: 'Évolution et droit applicable',
      text: 'Le service et ces conditions peuvent évoluer : la version en vigueur est celle de cette page. Le droit suisse s’applique, sous réserve des protections impératives de votre pays de résidence.',
    },
  },
  credits: {
    title: 'Sources et crédits',
    openStreetMap: {
      title: 'OpenStreetMap',
      text: 'Lieux et données cartographiques © les contributeurs d’OpenStreetMap, sous licence ODbL.',
    },
    sitg: {
      title: 'SITG',
      text: 'Rues et espaces pour chiens : Système d’information du territoire à Genève (SITG).',
    },
    mapbox: {
      title: 'Mapbox',
      text: 'Fond de carte © Mapbox.',
    },
  },
};
