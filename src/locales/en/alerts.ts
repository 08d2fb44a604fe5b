export const alerts = {
  title: 'Red-zone alerts',
  offTitle: 'Alerts are off',
  switchHint: 'On entering an area where dogs are forbidden',
  settingsLink: 'Alert settings',
  shield: 'Alerts: %{status}',
  androidLimit: 'On Android, outside walk mode, an alert can be late or missed while the app is closed.',
  iosLimit: 'Outside walk mode, an alert can be late, or missed if you force Cabot to quit.',
  onboarding: {
    title: 'Stay out of red zones',
    message: 'Some parks and beaches forbid dogs. Cabot warns you when you enter one, even offline.',
  },
  status: {
    always: {
      title: 'In the background too',
      message: 'Cabot watches the nearby red zones, even from your pocket.',
    },
    whileUsing: {
      title: 'While the app is open',
      message: 'To warn you while the app is closed, Cabot needs your location in the background.',
      remedy: 'Allow “Always”',
    },
    walk: {
      title: 'Walk mode is on',
      message: 'Continuous monitoring until %{time}, even with the screen off.',
      remedy: 'End the walk',
    },
    paused: {
      title: 'Paused',
      message: 'No alerts until %{time}.',
      remedy: 'Resume alerts',
    },
    disabled: {
      title: 'Off',
      message: 'You turned them off.',
      remedy: 'Turn alerts on',
    },
    servicesDisabled: {
      title: 'Location is off',
      message: 'The phone’s location services are off.',
      remedy: 'Turn location on',
    },
    locationDenied: {
      title: 'Location not allowed',
      message: 'Cabot has no access to your location.',
      remedy: 'Allow location',
    },
    locationApproximate: {
      title: 'Approximate location',
      message: 'Cabot needs your precise location.',
      remedy: 'Allow precise location',
    },
    notificationsDenied: {
      title: 'Notifications not allowed',
      message: 'Cabot cannot send you notifications.',
      remedy: 'Allow notifications',
    },
    zonesMissing: {
      title: 'Zones to download',
      message: 'The red zones are not on this phone yet.',
      remedy: 'Download the zones',
    },
  },
  walk: {
    start: 'Start walk mode',
    hint: 'Walk mode monitors continuously for 2 hours, even with the screen off. It uses more battery.',
    started: 'Walk mode is on. Enjoy your walk!',
    failed: 'Walk mode did not start. Try again.',
    serviceBody: 'Cabot is watching the red zones around you.',
    endedTitle: 'Walk mode has ended',
    endedBody: 'Still outside? Start it again from the shield on the map.',
  },
  pause: {
    title: 'Going out without your dog?',
    twoHours: 'Pause for 2 hours',
    untilTomorrow: 'Pause until tomorrow',
    tomorrow: 'tomorrow',
  },
  permissions: {
    title: 'Permissions',
    location: 'Precise location',
    locationHint: 'It never leaves your phone.',
    background: 'Background location',
    backgroundHint: 'For alerts while the app is closed.',
    notifications: 'Notifications',
    notificationsHint: 'One alert each time you enter a red zone.',
  },
  test: {
    action: 'Send a test alert',
    title: 'Test alert',
    body: 'This is how Cabot will warn you when you enter a red zone.',
    sent: 'Test alert sent.',
  },
  notification: {
    title: 'Red zone: %{name}',
    body: 'Dogs are forbidden here. Tap to see where to go instead.',
  },
  here: {
    inside: 'You are in a red zone',
    boundary: '%{name} · boundary %{distance} away',
    noKnownZone: 'No red zone is known here. The signs on site prevail.',
  },
};
