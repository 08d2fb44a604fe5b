export const notifications = {
  title: 'Notifications',
  permissionTitle: 'Notifications coupées',
  permissionMessages: {
    undetermined: 'Autorisez-les pour recevoir vos rappels.',
    denied: 'Autorisez-les dans les réglages du téléphone.',
  },
  remindersTitle: 'Rappels',
  savedEvents: 'Événements enregistrés',
  acceptedWalks: 'Balades acceptées',
  leadTime: { one: '%{count} heure avant le début', other: '%{count} heures avant le début' },
  friendNotices: 'Demandes et invitations',
  friendNoticesHint: 'Quand Cabot est ouvert',
  localOnly:
    'Les rappels arrivent même sans réseau. Une demande d’ami, une invitation ou un changement d’horaire ne sont connus que lorsque vous ouvrez Cabot.',
  reminderOn: 'Rappel prévu %{hours} h avant le début.',
  reminderOff: 'Activez les rappels pour en recevoir un %{hours} h avant le début.',
  eventReminder: 'Début à %{time} · %{address}',
  allDayEventReminder: 'C’est demain · %{address}',
  walkReminderTitle: 'Bientôt l’heure de la balade',
  walkReminder: 'Rendez-vous à %{time} · %{place}',
  noticeTitles: {
    request: { one: 'Nouvelle demande d’ami', other: '%{count} nouvelles demandes d’ami' },
    invitation: { one: 'Invitation à une balade', other: '%{count} invitations à une balade' },
  },
  noticeBody: { one: 'Envoyée par %{names}.', other: 'Envoyées par %{names}.' },
};
