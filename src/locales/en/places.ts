export const places = {
  categories: {
    park: 'Park',
    offleash: 'Off-leash area',
    beach: 'Swimming spot',
    restaurant: 'Restaurant',
    bar: 'Bar',
  },
  noRatings: 'No ratings yet',
  photo: 'Photo %{position} of %{total}',
  unknownPolicy: 'Policy to be confirmed',
  unknownPolicyMessage: 'We do not know yet whether dogs are admitted here. Ask before going in.',
  unknownAccess: 'Access to be confirmed',
  insideRedZone: 'No dogs: %{zone}',
  missingTitle: 'This place is no longer on the map',
  missingMessage: 'It may have closed, or no longer welcomes dogs.',
  policy: {
    inside: 'Inside',
    accepted: 'Allowed',
    terraceOnly: 'Terrace only',
    waterBowl: 'Water bowl',
    size: 'Size',
  },
  maxSizes: {
    s: 'Small dogs',
    m: 'Small and medium',
    l: 'No limit',
  },
  tags: {
    waterBowl: 'Bowl',
    fenced: 'Fenced',
    unfenced: 'Not fenced',
    waterPoint: 'Water point',
    waterAccess: 'Water access',
    offLeash: 'Off leash',
    onLeash: 'On leash',
  },
  rules: {
    unverified: {
      title: 'Access to be confirmed',
      message: 'We have not checked this place, and some are closed to dogs. Read the signs at the entrance.',
    },
    leash: {
      title: 'On leash, on the paths',
      message: 'A leash is required in parks and promenades.',
    },
    lawns: {
      title: 'No dogs on the lawns',
      message: 'Cantonal rules ban dogs from lawns, flower beds and playgrounds.',
    },
    offLeash: {
      title: 'Off leash',
      message: 'Within the signposted area, and always under your control.',
    },
    waterAccess: {
      title: 'Water access',
      message: 'Rules vary by shore and season: the signs on site prevail.',
    },
  },
};
