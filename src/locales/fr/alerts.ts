export const alerts = {
  title: 'Alertes zones rouges',
  offTitle: 'Alertes désactivées',
  switchTitle: 'Me prévenir',
  switchHint: 'À l’entrée d’une zone interdite aux chiens',
  settingsLink: 'Réglages des alertes',
  shield: 'Alertes : %{status}',
  androidLimit:
    'Sur Android, hors mode balade, une alerte peut arriver en retard ou manquer quand l’app est fermée.',
  iosLimit: 'Hors mode balade, une alerte peut arriver en retard, ou manquer si vous forcez Cabot à quitter.',
  onboarding: {
    title: 'Évitez les zones rouges',
    message:
      'Certains parcs et plages sont interdits aux chiens. Cabot vous prévient quand vous y entrez, même sans réseau.',
  },
  status: {
    always: {
      title: 'Même en arrière-plan',
      message: 'Cabot surveille les zones rouges proches, même dans votre poche.',
    },
    whileUsing: {
      title: 'Quand l’app est ouverte',
      message: 'Pour recevoir les alertes quand l’app est fermée, autorisez la position en arrière-plan.',
      remedy: 'Autoriser « Toujours »',
    },
    walk: {
      title: 'Mode balade en cours',
      message: 'Surveillance continue jusqu’à %{time}, même écran éteint.',
      remedy: 'Terminer la balade',
    },
    paused: {
      title: 'En pause',
      message: 'Aucune alerte jusqu’à %{time}.',
      remedy: 'Reprendre les alertes',
    },
    disabled: {
      title: 'Désactivées',
      message: 'Vous les avez coupées.',
      remedy: 'Activer les alertes',
    },
    servicesDisabled: {
      title: 'Localisation éteinte',
      message: 'La localisation du téléphone est éteinte.',
      remedy: 'Activer la localisation',
    },
    locationDenied: {
      title: 'Position non autorisée',
      message: 'Cabot n’a pas accès à votre position.',
      remedy: 'Autoriser la position',
    },
    locationApproximate: {
      title: 'Position approximative',
      message: 'Cabot a besoin de votre position exacte.',
      remedy: 'Autoriser la position exacte',
    },
    notificationsDenied: {
      title: 'Notifications non autorisées',
      message: 'Cabot ne peut pas vous envoyer de notification.',
      remedy: 'Autoriser les notifications',
    },
    zonesMissing: {
      title: 'Zones à télécharger',
      message: 'Les zones rouges ne sont pas encore sur ce téléphone.',
      remedy: 'Télécharger les zones',
    },
  },
  walk: {
    title: 'Mode balade',
    start: 'Démarrer le mode balade',
    hint: 'Le mode balade surveille en continu pendant 2 heures, même écran éteint. Il utilise plus de batterie.',
    started: 'Mode balade activé. Bonne promenade !',
    failed: 'Le mode balade n’a pas démarré. Réessayez.',
    serviceBody: 'Cabot surveille les zones rouges autour de vous.',
    endedTitle: 'Mode balade terminé',
    endedBody: 'Toujours dehors ? Relancez-le depuis la carte.',
  },
  pause: {
    title: 'Une sortie sans votre chien ?',
    twoHours: 'Pause de 2 heures',
    untilTomorrow: 'Pause jusqu’à demain',
    midnight: 'minuit',
  },
  permissions: {
    title: 'Autorisations',
    location: 'Position exacte',
    locationHint: 'Elle ne quitte jamais votre téléphone.',
    background: 'Position en arrière-plan',
    backgroundHint: 'Pour les alertes, même app fermée.',
    notifications: 'Notifications',
    notificationsHint: 'Une seule alerte par entrée en zone rouge.',
  },
  test: {
    action: 'Envoyer une alerte d’essai',
    title: 'Alerte d’essai',
    body: 'Voilà comment Cabot vous préviendra à l’entrée d’une zone rouge.',
    sent: 'Alerte d’essai envoyée.',
  },
  notification: {
    title: 'Zone rouge : %{name}',
    body: 'Les chiens sont interdits ici. Touchez pour voir où aller à la place.',
  },
  here: {
    inside: 'Vous êtes en zone rouge',
    boundary: '%{name} · limite à %{distance}',
    noKnownZone: 'Aucune zone rouge connue ici. La signalisation sur place fait foi.',
  },
};
