import type { DogFields } from '../../domain/dogs/dog';
import type { Coordinates } from '../../domain/geo/coordinates';
import { toApproxLocation } from '../../domain/matches/approxLocation';
import { cityConfig } from '../../domain/cityConfig';
import { generateDog, generateHomePosition, getBirthDate } from '../demoCity/generateDogs';
import { createRandom } from '../demoCity/random';
import type { SeedContext } from './context';
import { TEST_LOGINS } from './testLogins';
import { writeRecords } from './writeRecords';

const RANDOM_SEED = 5;
const MAX_HOME_DISTANCE_METERS = 6000;

/** The display names of `owner1`, `owner2` and so on. These users have a profile and cannot sign in. */
const OWNER_NAMES =
  `Inès Sarah Noah Maya Théo Chloé Hugo Léa Nathan Emma Luca Zoé Yanis Alice Mathis Jade Adam Nora Elias
  Sofia Gaël Anaïs Tiago Lina Rémi Océane Samir Élise Loïc Amina Jonas Margaux Diego Salomé Victor Aurélie Karim Manon
  Bastien Giulia Étienne Leïla Pablo Noémie Arnaud Ilona Fabio Céline Timothée Joana Marius Esther Dylan Agathe Idris
  Valérie Simon Priya Quentin Mathilde`.split(/\s+/);

type DogOverrides = Partial<DogFields> & { ageYears: number };

/** The dogs that the documentation and the other seeds refer to. */
const NAMED_DOGS: Record<string, DogOverrides[]> = {
  camille: [
    {
      name: 'Nala',
      breed: 'Golden retriever',
      ageYears: 3.8,
      sex: 'f',
      size: 'l',
      energy: 2,
      radiusKm: 5,
      traits: ['playful', 'sociable', 'cuddly', 'curious'],
    },
    {
      name: 'Pixel',
      breed: 'Jack Russell',
      ageYears: 1.5,
      sex: 'm',
      size: 's',
      energy: 3,
      radiusKm: 3,
      traits: ['playful', 'sporty', 'independent'],
    },
  ],
  leo: [{ name: 'Biscotte', breed: 'Beagle', ageYears: 5.2, sex: 'f', size: 'm', radiusKm: 10 }],
  owner1: [{ name: 'Moka', breed: 'Caniche', ageYears: 2.5, sex: 'f', size: 'm', radiusKm: 10 }],
  owner2: [
    { name: 'Rio', breed: 'Border collie', ageYears: 4.3, sex: 'm', size: 'm' },
    { name: 'Plume', breed: 'Bichon frisé', ageYears: 10.1, sex: 'f', size: 's' },
  ],
  owner3: [{ name: 'Gaston', breed: 'Bouledogue français', ageYears: 6.6, sex: 'm', size: 's' }],
  owner60: [
    {
      name: 'Oslo',
      breed: 'Bouvier bernois',
      ageYears: 3.4,
      sex: 'm',
      size: 'l',
      energy: 2,
      radiusKm: 10,
      traits: ['playful', 'sociable', 'cuddly'],
    },
  ],
};

const HOME_POSITIONS: Record<string, Coordinates> = {
  camille: cityConfig.center,
  leo: { lat: 46.1985, lon: 6.1602 },
  owner60: { lat: 46.1935, lon: 6.1457 },
};

/** Needs the test logins' profiles. The dogs' trigger builds the match index, so profiles are written first. */
export async function seedDogs(context: SeedContext): Promise<string> {
  const { firestore, now } = context;
  const random = createRandom(RANDOM_SEED);
  const getLocation = (userId: string): ReturnType<typeof toApproxLocation> =>
    toApproxLocation(HOME_POSITIONS[userId] ?? generateHomePosition(random, MAX_HOME_DISTANCE_METERS));

  const owners = OWNER_NAMES.map((displayName, index) => {
    const id = `owner${index + 1}`;
    return {
      id,
      displayName,
      locale: 'fr',
      alertsEnabled: true,
      approxLocation: getLocation(id),
      createdAt: now,
    };
  });
  await writeRecords(context, 'users', owners);
  const loginIds = [TEST_LOGINS.camille.userId, TEST_LOGINS.leo.userId];
  for (const userId of loginIds) {
    await firestore.doc(`users/${userId}`).update({ approxLocation: getLocation(userId) });
  }

  const dogs = [...loginIds, ...owners.map(({ id }) => id)].flatMap((ownerId) => {
    const ownDogs =
      NAMED_DOGS[ownerId]?.map(({ ageYears, ...fields }) => ({
        ...generateDog(random, now),
        ...fields,
        birthDate: getBirthDate(now, ageYears),
      })) ?? Array.from({ length: random.getBoolean(0.15) ? 2 : 1 }, () => generateDog(random, now));
    return ownDogs.map((fields, index) => ({ ...fields, id: `${ownerId}_${index}`, ownerId }));
  });
  await writeRecords(context, 'dogs', dogs);
  return `${dogs.length} dogs`;
}
