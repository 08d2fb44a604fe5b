import type { DogPolicy } from '../../domain/places/place';
import { getScenePhotoPaths } from './photos';
import type { Random } from './random';
import type { PlaceDraft } from './records';
import { getStreetAddress, shuffleAddresses, type StreetAddress } from './streetAddresses';
import { generateVenueName, type VenueCategory } from './venueNames';
import { generateDescription, generateOpeningNotes } from './venueTexts';

/** Below the number of distinct names that generateVenueName can return. */
const MAX_VENUE_COUNT = 20_000;

/** How many venues share each of the first addresses, as in a shopping arcade. */
const SHARED_ADDRESS_VENUE_COUNTS = [3, 3, 2, 2, 2];

const FEATURED_VENUES: PlaceDraft[] = [
  {
    category: 'restaurant',
    name: 'Le Comptoir des Tilleuls',
    ...getStreetAddress('Rue de Carouge 42'),
    description:
      'Une cuisine de marché dans une salle chaleureuse. Les chiens de toutes tailles y ont leur gamelle.',
    openingNotes: 'Mardi à samedi, 11 h 30 – 23 h',
    photos: getScenePhotoPaths('terrace', 'diningRoom', 'waterBowl'),
    policy: { inside: true, terraceOnly: false, waterBowl: true, maxSize: null },
    isVerified: true,
  },
  {
    category: 'bar',
    name: 'La Cave à Gaston',
    ...getStreetAddress('Rue des Bains 18'),
    description: 'Des vins genevois au verre. Les petits chiens sont accueillis en terrasse.',
    openingNotes: 'Mardi à samedi, 17 h – 1 h',
    // France reserves the range 04 65 71 for fiction, so this number reaches nobody.
    phone: '+33 4 65 71 20 18',
    photos: getScenePhotoPaths('barCounter', 'terrace'),
    policy: { inside: false, terraceOnly: true, waterBowl: false, maxSize: 's' },
    isVerified: true,
  },
  {
    category: 'restaurant',
    name: 'Chez Marguerite',
    ...getStreetAddress('Boulevard des Philosophes 21'),
    description: 'Une adresse familiale, connue pour ses gratins et sa tarte aux pruneaux.',
    openingNotes: 'Lundi à vendredi, 11 h 30 – 14 h 30',
    isVerified: false,
  },
];

function generatePolicy(random: Random): DogPolicy {
  const inside = random.getBoolean(0.68);
  return {
    inside,
    terraceOnly: !inside,
    waterBowl: random.getBoolean(0.6),
    maxSize: random.getBoolean(0.72) ? null : random.pickItem(['s', 'm'] as const),
  };
}

function generateIdentity(
  random: Random,
  usedNames: ReadonlySet<string>,
): { category: VenueCategory; name: string } {
  const category = random.getBoolean(0.72) ? 'restaurant' : 'bar';
  const name = generateVenueName(random, category);
  return usedNames.has(name) ? generateIdentity(random, usedNames) : { category, name };
}

function generateVenue(
  random: Random,
  streetAddress: StreetAddress,
  usedNames: ReadonlySet<string>,
): PlaceDraft {
  const { category, name } = generateIdentity(random, usedNames);
  const policy = random.getBoolean(0.965) ? generatePolicy(random) : null;
  const photos = getScenePhotoPaths(category === 'bar' ? 'barCounter' : 'diningRoom', 'terrace');
  return {
    category,
    name,
    ...streetAddress,
    description: generateDescription(random, category, policy),
    openingNotes: generateOpeningNotes(random, category),
    photos: policy?.inside && random.getBoolean(0.03) ? photos : [],
    policy,
    isVerified: policy !== null,
  };
}

export function generateVenues(random: Random, venueCount: number): PlaceDraft[] {
  if (!Number.isInteger(venueCount) || venueCount < 0 || venueCount > MAX_VENUE_COUNT) {
    throw new Error(`venueCount must be an integer between 0 and ${MAX_VENUE_COUNT}, received ${venueCount}`);
  }
  const addresses = shuffleAddresses(random)
    .filter(({ address }) => FEATURED_VENUES.every((venue) => venue.address !== address))
    .flatMap((address, index) =>
      Array.from({ length: SHARED_ADDRESS_VENUE_COUNTS[index] ?? 1 }, () => address),
    );

  const venues = FEATURED_VENUES.slice(0, venueCount);
  const usedNames = new Set(venues.map(({ name }) => name));
  for (let index = 0; venues.length < venueCount; index += 1) {
    const venue = generateVenue(random, addresses[index] ?? random.pickItem(addresses), usedNames);
    usedNames.add(venue.name);
    venues.push(venue);
  }
  return venues;
}
