export const account = {
  name: { title: 'My name', saved: 'Name saved.' },
  verification: {
    title: 'Confirm your address',
    message: 'Open the link that we e-mailed you.',
    resend: 'Resend',
    sending: 'Sending…',
  },
  pending: {
    title: { one: '%{count} change waiting', other: '%{count} changes waiting' },
    message: 'Nothing is lost: it all stays on this phone.',
  },
  contact: { title: 'Contact us', failure: 'No mail app opened. Write to %{email}.' },
  export: { title: 'Export my data', fileName: 'cabot-my-data.json' },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'The map, alerts and info stay available without an account.',
    pendingMessage: {
      one: '%{count} change is still waiting. It will be sent when you next sign in on this phone.',
      other: '%{count} changes are still waiting. They will be sent when you next sign in on this phone.',
    },
    confirm: 'Sign me out',
    done: 'See you soon!',
  },
  deletion: {
    label: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your profile, dogs, reviews, friendships, walks and saved events will be erased. This cannot be undone.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted.',
  },
};
