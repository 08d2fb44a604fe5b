export const sync = {
  willSync: 'Sera synchronisé',
  storedOffline: 'C’est noté. L’envoi partira au retour du réseau.',
  storageFailed: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace, puis réessayez.',
  refused: '%{action} : l’envoi a été refusé.',
  stalled: '%{action} : l’envoi n’aboutit pas. Retrouvez-le dans Mon compte.',
  title: 'Envois en attente',
  onlineNotice: 'Vos actions partent une à une, dans l’ordre. Elles restent sur ce téléphone en attendant.',
  offlineNotice:
    'Vous êtes hors ligne. Tout partira au retour du réseau, même si vous fermez Cabot d’ici là.',
  failed: 'L’envoi n’aboutit pas',
  emptyTitle: 'Tout est à jour',
  emptyMessage: 'Ce que vous faites hors ligne attend ici le retour du réseau.',
  done: 'Terminé',
  discard: {
    label: 'Abandonner : %{action}',
    title: 'Abandonner cet envoi ?',
    confirm: 'Abandonner l’envoi',
    cancel: 'Le garder',
  },
};
