import { MAGIC_LINK_LIFETIME_MINUTES } from '../../../../domain/accounts/magicLink';

const LINK_VALIDITY = `Ce lien ne sert qu’une fois, pendant ${MAGIC_LINK_LIFETIME_MINUTES}\u00a0minutes.`;

export const texts = {
  magicLinkEmail: {
    subject: 'Votre lien de connexion à Cabot',
    title: 'Votre lien de connexion',
    paragraphs: ['Bonjour,', 'Ouvrez ce lien sur le téléphone où Cabot est installé.', LINK_VALIDITY],
    actionLabel: 'Me connecter',
    footnote: 'Vous n’avez rien demandé ? Ignorez cet e-mail, et ne le transférez à personne.',
  },
  magicLinkPage: {
    title: 'Plus qu’un geste',
    paragraphs: ['Ouvrez Cabot pour terminer la connexion.', LINK_VALIDITY],
    actionLabel: 'Ouvrir Cabot',
    footnote:
      'Rien ne s’ouvre ? Copiez l’adresse de cette page, puis choisissez « Coller le lien reçu » dans Cabot.',
  },
  invalidLinkPage: {
    title: 'Ce lien est incomplet',
    paragraphs: ['Ouvrez-le de nouveau depuis l’e-mail, ou demandez-en un autre dans Cabot.'],
  },
  accountDeletionPage: {
    title: 'Supprimer votre compte',
    paragraphs: [
      'Dans Cabot, touchez le portrait de chien en haut à droite, puis, tout en bas, « Supprimer mon compte ». La suppression est immédiate et définitive.',
      'Elle efface votre adresse e-mail, votre profil, vos chiens et leurs photos, votre position approximative, vos avis, vos signalements, vos amitiés, vos balades et vos événements enregistrés.',
      'Seul un identifiant technique subsiste quelques jours, pour refuser vos anciennes sessions.',
      'Vous n’avez plus l’application ? Écrivez-nous depuis l’adresse de votre compte, et nous le supprimerons dès que vous aurez répondu à notre message de confirmation.',
    ],
    actionLabel: 'Demander la suppression',
    mailSubject: 'Suppression de mon compte Cabot',
  },
};
