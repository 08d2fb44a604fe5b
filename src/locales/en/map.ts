export const map = {
  layers: {
    parks: 'Parks',
    beaches: 'Beaches',
    venues: 'Restaurants & bars',
    redZones: 'Red zones',
  },
  showList: 'List',
  showMap: 'Map',
  cluster: {
    one: 'Group of %{count} place',
    other: 'Group of %{count} places',
  },
  placesHere: {
    one: '%{count} place here',
    other: '%{count} places here',
  },
  attribution: {
    mapbox: '© Mapbox',
    openStreetMap: '© OpenStreetMap',
    improve: 'Improve this map',
  },
  status: {
    loading: 'Loading places…',
    offline: 'Offline · stored places',
    noMatch: 'No place matches your filters.',
    errorTitle: 'Places unavailable',
  },
  locate: {
    label: 'Locate me',
    disabled: 'Turn on location in your phone’s settings.',
    failed: 'Your location cannot be found right now.',
    farAway: 'You are far from %{city}, so here is the city centre.',
  },
  list: {
    aroundYou: 'Around you',
    aroundCenter: 'Around the centre',
    count: {
      one: '%{total} place',
      other: '%{total} places',
    },
    zoneCount: { one: '%{total} red zone', other: '%{total} red zones' },
    emptyTitle: 'Nothing to sniff here',
    emptyMessage: 'No place matches these categories and filters.',
    reset: 'Reset the filters',
  },
  filters: {
    title: 'Filters',
    active: {
      one: 'Filters, %{count} active',
      other: 'Filters, %{count} active',
    },
    inside: 'Dogs allowed inside',
    dogSize: 'Your dog’s size',
    anySize: 'Any',
    fenced: 'Fenced area',
    show: {
      one: 'Show %{total} place',
      other: 'Show %{total} places',
    },
  },
  search: {
    placeholder: 'A place, an address…',
    clearAddress: 'Clear the address',
    forbidden: 'Red zone · no dogs',
    kinds: {
      place: 'Place',
      street: 'Address',
      district: 'District',
      commune: 'Commune',
    },
    idleTitle: 'Where to?',
    idleMessage: 'Search for a park, a restaurant, a street or a commune.',
    emptyTitle: 'No results',
    emptyMessage: 'Try fewer words, or the name of the street.',
    failed: 'Street search is not responding. Only stored places are shown.',
    offline: 'Without a connection, search covers stored places, not streets.',
  },
};
