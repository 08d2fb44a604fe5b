export const onboarding = {
  progress: 'Étape %{position} sur %{total}',
  welcome: {
    title: '%{city}, à hauteur de truffe',
    message: 'Où courir, nager et déjeuner avec votre chien, et où ne pas mettre les pattes.',
  },
  location: {
    title: 'Tout près de vous',
    message:
      'Cabot utilise votre position pour vous guider. Votre position exacte ne quitte jamais votre téléphone.',
    deniedMessage:
      'Sans votre position, la carte s’ouvre sur le centre-ville et les alertes restent éteintes. Vous pourrez changer d’avis.',
    whileUsingTitle: 'Quand l’app est ouverte',
    whileUsingMessage: 'Les lieux et les zones rouges autour de vous.',
    alwaysTitle: 'Toujours (facultatif)',
    alwaysMessage: 'Votre position sert aux alertes de zone rouge, même app fermée.',
  },
};
