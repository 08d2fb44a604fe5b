export const legal = {
  privacy: {
    title: 'Privacy',
    position: {
      title: 'Your location',
      text: 'Your exact location does not leave your phone: distances and red-zone alerts are computed on it.\n\nIf you use matching, Cabot stores a location rounded to about 500 m. Others only see an approximate distance. This location is erased when you hide or delete your last visible dog.',
    },
    account: {
      title: 'Your account',
      text: 'We keep your e-mail address, name, language, alert setting, saved events, and the dates of your sign-up and last sign-in. Your address is never shown to others.\n\nTo limit abuse, a request for a sign-in link leaves your e-mail address and a fingerprint of your IP address for up to two days.',
    },
    dogs: {
      title: 'Your dogs',
      text: 'We keep their name, breed, birth date, sex, size, energy, character, matching radius and photo, without its metadata. Your friends see them. Other owners see a dog, with your name, only if you make it visible for matching.',
    },
    friends: {
      title: 'Your friends and walks',
      text: 'We keep your requests, friendships, blocks and the temporary code in your QR. The place, time, note and replies of a walk are visible only to its host and guests, and are erased about a week afterwards. When you scan a code, the camera’s images are neither kept nor sent.',
    },
    contributions: {
      title: 'Your reviews and reports',
      text: 'Your reviews are public and signed with your name. Only the Cabot team reads your reports. We also keep reports about you until they are handled, and a record of hidden content.',
    },
    device: {
      title: 'On your phone',
      text: 'Places, zones, offers, events, info, your settings, the time of recent alerts and your waiting changes are kept on it to work offline. Your name, e-mail address, dogs, reviews and saved events stay on it until you sign out. With background location, two recent positions are kept on it for the alerts. Notifications are created by the phone itself.',
    },
    providers: {
      title: 'Our providers',
      text: 'Google (Firebase) hosts accounts and data, and may process them outside Switzerland. A mail service delivers our e-mails. Mapbox and the phone’s map service receive your IP address and the area on screen. The text of an address search is sent to our server.\n\nCabot sells no data and contains no advertising tracker.',
    },
    rights: {
      title: 'Your rights',
      text: 'In My account, you can correct your name, export your data and delete your account. Your data is kept until that deletion, which is immediate. Only a technical identifier remains for a few days, to reject your old sessions.',
    },
  },
  terms: {
    title: 'Terms of use',
    service: {
      title: 'The service',
      text: 'Cabot is a free guide for dog owners. The map, alerts, offers, events and info work without an account.',
    },
    accuracy: {
      title: 'Signs prevail',
      text: 'Our information is indicative and may be incomplete or out of date. An alert may be late or missed, and the absence of a red zone does not mean that dogs are allowed. Signs and official texts prevail. The info replaces neither a vet nor legal advice.',
    },
    account: {
      title: 'Your account',
      text: 'Your account is personal: use an address that is yours and keep your credentials to yourself. You can delete it at any time.',
    },
    conduct: {
      title: 'What you publish',
      text: 'Your reviews and photos remain yours, and you allow us to show them in Cabot. No abusive, misleading, promotional or illegal content is tolerated, nor any harassment. You can report content and block a person. We may hide content or suspend an account.',
    },
    meetings: {
      title: 'Meeting others',
      text: 'Cabot verifies neither the identity of owners nor the character of dogs. The compatibility score is only an indication. Meet in a public place: everyone remains responsible for their dog.',
    },
    offers: {
      title: 'Offers and events',
      text: 'Businesses and organisers alone answer for their offers and events. No payment goes through Cabot.',
    },
    changes: {
      title: 'Changes and governing law',
      text: 'The service and these terms may change: the version in force is the one on this page. Swiss law applies, subject to the mandatory protections of your country of residence.',
    },
  },
  credits: {
    title: 'Sources and credits',
    openStreetMap: {
      title: 'OpenStreetMap',
      text: 'Places and map data © OpenStreetMap contributors, under the ODbL.',
    },
    sitg: {
      title: 'SITG',
      text: 'Streets and dog areas: Système d’information du territoire à Genève (SITG).',
    },
    mapbox: {
      title: 'Mapbox',
      text: 'Base map © Mapbox.',
    },
  },
};
