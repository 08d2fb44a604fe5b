export const sync = {
  willSync: 'Will sync',
  storedOffline: 'Saved. It will be sent when you are back online.',
  storageFailed: 'This phone could not save it. Free up some space, then try again.',
  refused: '%{action}: this was refused.',
  stalled: '%{action}: this is not going through. Find it in My account.',
  title: 'Waiting to sync',
  onlineNotice: 'Your actions are sent one by one, in order. They stay on this phone until then.',
  offlineNotice:
    'You are offline. Everything will be sent once you are back, even if you close Cabot meanwhile.',
  failed: 'Not going through',
  emptyTitle: 'All up to date',
  emptyMessage: 'What you do offline waits here until you are back online.',
  done: 'Done',
  discard: {
    label: 'Discard: %{action}',
    title: 'Discard this action?',
    confirm: 'Discard action',
    cancel: 'Keep it',
  },
};
