import { cityConfig } from '../../domain/cityConfig';
import { type Coordinates, getDistanceMeters } from '../../domain/geo/coordinates';
import { getFeatures } from './basemap';
import { isInPark, isInUrbanArea, isInWater, movePosition, samplePath } from './geometry';
import { LEASH_PARKS } from './leashParks';
import { NAMED_ZONES } from './namedZones';
import { OFF_LEASH_AREAS } from './offLeashAreas';
import { createRandom, type Random } from './random';
import type { PlaceDraft } from './records';

const SEED = 7;
const MIN_CENTER_DISTANCE_METERS = 1300;
const MIN_NEIGHBOR_DISTANCE_METERS = 260;
const CLEARANCE_METERS = 70;

/** Vernier and Bernex close their parks to dogs, and French towns have other rules. */
const EXCLUDED_LOCALITIES = ['Vernier', 'Bernex', 'Annemasse', 'Ferney-Voltaire'];

const NAME_COMPLEMENTS =
  `des Alouettes, du Vieux-Pressoir, des Sorbiers, de la Fauvette, des Noisetiers, du Grand-Frêne,
  des Églantiers, de la Glycine, des Mésanges, du Clos-Fleuri, des Cognassiers, de l’Orangerie, des Lavandières,
  du Joli-Mai, des Érables, de la Source, des Écureuils, du Colombier, des Aubépines, de la Treille-Basse,
  des Mûriers, du Chêne-Creux, des Pervenches, de la Sittelle, des Vanniers, du Belvédère, des Sureaux,
  de l’Ancien-Verger, des Lucioles, du Petit-Bois, des Charmes, de la Tonnelle, des Coquelicots, du Rouge-Gorge,
  des Ormeaux, de la Bergeronnette, des Horlogers, du Cadran, des Jonquilles, de la Chênaie, des Moissons, du Lavoir,
  des Bouleaux, de l’Étourneau, des Capucines, du Sous-Bois, des Hêtres, de la Clairière, des Grillons,
  du Vieux-Puits, des Lilas, de la Pommeraie, des Fougères, du Merle, des Cerisiers, de la Roselière,
  des Primevères, du Noyer, des Abeilles, de la Rocaille`.split(/,\s+/);

const PARK_DESCRIPTIONS = [
  'Un square de quartier avec quelques bancs à l’ombre.',
  'Une boucle de dix minutes, plate et bien éclairée le soir.',
  'Des allées de gravier entre de vieux arbres, très calmes le matin.',
  'Un ancien jardin de maître, avec un distributeur de sachets à l’entrée.',
  'Un coin de verdure à l’écart du trafic, apprécié des chiens âgés.',
  'Un verger ouvert au public, agréable au printemps.',
];

const OFF_LEASH_DESCRIPTIONS = [
  'Un terrain herbeux où les habitués se retrouvent en fin de journée.',
  'Un sol en copeaux, qui reste praticable après la pluie.',
  'De l’ombre, des troncs à escalader et de la place pour courir.',
  'Un petit espace tranquille, qui convient bien aux chiots.',
  'Une longue bande de prairie, parfaite pour lancer la balle.',
];

const localities = getFeatures('districtLabel', 'townLabel').flatMap(({ name, paths }) =>
  paths.flat().map((position) => ({ name, ...position })),
);

const obstaclePositions = [
  ...getFeatures('secondaryRoad', 'majorRoad', 'motorway', 'railway', 'water', 'park').flatMap(
    ({ paths }) => paths,
  ),
  ...NAMED_ZONES.map(({ polygon }) => [...polygon, ...polygon.slice(0, 1)]),
].flatMap((path) => samplePath(path, CLEARANCE_METERS / 2).map(({ position }) => position));

function isFartherThan(distanceMeters: number, position: Coordinates, others: Coordinates[]): boolean {
  return others.every((other) => getDistanceMeters(position, other) > distanceMeters);
}

function isVacantLand(position: Coordinates, parks: Coordinates[]): boolean {
  return (
    isFartherThan(MIN_CENTER_DISTANCE_METERS, position, [cityConfig.center]) &&
    isFartherThan(MIN_NEIGHBOR_DISTANCE_METERS, position, [...parks, ...LEASH_PARKS, ...OFF_LEASH_AREAS]) &&
    isInUrbanArea(position) &&
    !isInPark(position) &&
    !isInWater(position) &&
    isFartherThan(CLEARANCE_METERS, position, obstaclePositions)
  );
}

function findLocation(random: Random, parks: Coordinates[]): Coordinates & { address: string } {
  const locality = random.pickItem(localities.filter(({ name }) => !EXCLUDED_LOCALITIES.includes(name)));
  const distanceMeters = random.getNumber(220, 900);
  const position = movePosition(locality, distanceMeters, random.getNumber(0, 2 * Math.PI));
  const isNearestLocality = isFartherThan(
    distanceMeters,
    position,
    localities.filter((other) => other !== locality),
  );
  return isNearestLocality && isVacantLand(position, parks)
    ? { ...position, address: locality.name }
    : findLocation(random, parks);
}

function generatePark(random: Random, nameComplement: string, parks: Coordinates[]): PlaceDraft {
  const isOffLeash = random.getBoolean(0.35);
  const isFenced = isOffLeash && random.getBoolean(0.7);
  const offLeashPrefix = isFenced ? 'Enclos' : 'Pré';
  const prefix = isOffLeash ? offLeashPrefix : random.pickItem(['Parc', 'Square', 'Jardin', 'Promenade']);
  return {
    ...findLocation(random, parks),
    category: isOffLeash ? 'offleash' : 'park',
    name: `${prefix} ${nameComplement}`,
    description: random.pickItem(isOffLeash ? OFF_LEASH_DESCRIPTIONS : PARK_DESCRIPTIONS),
    openingNotes: random.pickItem([
      'Accès libre, jour et nuit',
      'Tous les jours, 7 h – 22 h',
      'Du lever au coucher du soleil',
    ]),
    isFenced,
    hasWaterPoint: random.pickItem([true, true, false, null]),
    isVerified: random.getBoolean(0.92),
  };
}

function generateParks(): PlaceDraft[] {
  const random = createRandom(SEED);
  const parks: PlaceDraft[] = [];
  for (const nameComplement of NAME_COMPLEMENTS) {
    parks.push(generatePark(random, nameComplement, parks));
  }
  return parks;
}

/** Their seed is fixed because the tiles draw a lawn under each of them. */
export const FICTIONAL_PARKS = generateParks();
