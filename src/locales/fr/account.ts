export const account = {
  name: { title: 'Mon prénom', saved: 'Prénom enregistré.' },
  verification: {
    title: 'Confirmez votre adresse',
    message: 'Ouvrez le lien que nous vous avons envoyé.',
    resend: 'Renvoyer',
    sending: 'Envoi…',
  },
  pending: {
    title: { one: '%{count} envoi en attente', other: '%{count} envois en attente' },
    message: 'Rien n’est perdu : tout reste sur ce téléphone.',
  },
  contact: { title: 'Nous contacter', failure: 'Aucune messagerie ne s’est ouverte. Écrivez à %{email}.' },
  export: { title: 'Exporter mes données', fileName: 'cabot-mes-donnees.json' },
  signOut: {
    label: 'Se déconnecter',
    title: 'Vous déconnecter ?',
    message: 'La carte, les alertes et les infos restent disponibles sans compte.',
    pendingMessage: {
      one: '%{count} envoi est encore en attente. Il partira à votre prochaine connexion sur ce téléphone.',
      other:
        '%{count} envois sont encore en attente. Ils partiront à votre prochaine connexion sur ce téléphone.',
    },
    confirm: 'Me déconnecter',
    done: 'À bientôt !',
  },
  deletion: {
    label: 'Supprimer mon compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre profil, vos chiens, vos avis, vos amitiés, vos balades et vos événements enregistrés seront effacés. C’est définitif.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé.',
  },
};
