export const onboarding = {
  progress: 'Step %{position} of %{total}',
  welcome: {
    title: '%{city}, at nose height',
    message: 'Where to run, swim and have lunch with your dog, and where not to set a paw.',
  },
  location: {
    title: 'Right around you',
    message: 'Cabot uses your location to guide you. Your exact location never leaves your phone.',
    deniedMessage:
      'Without your location, the map opens on the city centre and alerts stay off. You can change your mind later.',
    whileUsingTitle: 'While using the app',
    whileUsingMessage: 'Places and red zones around you.',
    alwaysTitle: 'Always (optional)',
    alwaysMessage: 'Your location is used for red-zone alerts, even when the app is closed.',
  },
};
