export const notifications = {
  title: 'Notifications',
  permissionTitle: 'Notifications are off',
  permissionMessages: {
    undetermined: 'Allow them to receive your reminders.',
    denied: 'Allow them in the phone’s settings.',
  },
  remindersTitle: 'Reminders',
  savedEvents: 'Saved events',
  acceptedWalks: 'Accepted walks',
  leadTime: { one: '%{count} hour before the start', other: '%{count} hours before the start' },
  friendNotices: 'Requests and invitations',
  friendNoticesHint: 'While Cabot is open',
  localOnly:
    'Reminders arrive even offline. A friend request, an invitation or a change of time is only found when you open Cabot.',
  reminderOn: 'Reminder set for %{hours} h before the start.',
  reminderOff: 'Turn reminders on to get one %{hours} h before the start.',
  eventReminder: 'Starts at %{time} · %{address}',
  allDayEventReminder: 'Tomorrow · %{address}',
  walkReminderTitle: 'Almost time for the walk',
  walkReminder: 'Meet at %{time} · %{place}',
  noticeTitles: {
    request: { one: 'New friend request', other: '%{count} new friend requests' },
    invitation: { one: 'Invitation to a walk', other: '%{count} invitations to a walk' },
  },
  noticeBody: { one: 'Sent by %{names}.', other: 'Sent by %{names}.' },
};
