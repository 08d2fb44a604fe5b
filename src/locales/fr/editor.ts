export const editor = {
  title: 'Espace éditeur',
  locked: {
    title: 'Réservé à l’équipe',
    message: 'Seuls les comptes éditeurs peuvent modifier le contenu de Cabot.',
    signIn: 'Se connecter',
  },
};
