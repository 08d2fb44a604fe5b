import type { Coordinates } from '../../domain/geo/coordinates';
import { getFeatureCenter } from './geometry';
import { getScenePhotoPaths } from './photos';
import { CITY_RULES_URL, type PlaceDraft } from './records';

function createArea(
  name: string,
  address: string,
  description: string,
  position: Coordinates = getFeatureCenter(name),
): PlaceDraft {
  return { category: 'offleash', name, ...position, address, description, isVerified: true };
}

const CITY_FENCED_AREAS: PlaceDraft[] = [
  {
    ...createArea(
      'Parc Bertrand',
      'Champel',
      'L’un des plus grands enclos de la ville, avec des arbres et des bancs. Hors des secteurs signalés, la laisse reste obligatoire.',
    ),
    photos: getScenePhotoPaths('enclosure', 'parkPath'),
  },
  createArea(
    'Enclos du parc Liotard',
    'Servette',
    'Seul l’enclos est ouvert aux chiens : le reste du parc leur est interdit.',
    getFeatureCenter('Parc Liotard'),
  ),
  {
    ...createArea(
      'Parc Saint-Jean',
      'Saint-Jean',
      'Un enclos en pente de 750 m², au-dessus du Rhône. Pensez à prendre de l’eau.',
    ),
    hasWaterPoint: false,
  },
  {
    ...createArea(
      'Parc des Franchises',
      'Charmilles',
      'Un enclos bien ombragé, le long de la rue des Franchises.',
    ),
    photos: getScenePhotoPaths('enclosure'),
  },
  createArea(
    'Promenade des Crêts',
    'Petit-Saconnex',
    'Un enclos sur une pente boisée, complété par un secteur non clôturé.',
  ),
  createArea(
    'Parc Eglantyne-Jebb',
    'Les Acacias',
    'L’enclos de l’ancien parc des Acacias.',
    getFeatureCenter('Parc des Acacias'),
  ),
  createArea('Parc des Falaises', 'Champel', 'Un enclos rénové en 2022, au-dessus de l’Arve.'),
  createArea('Pelouse de Château-Banquet', 'Les Pâquis', 'Un enclos en retrait du quai Wilson.', {
    lat: 46.2162,
    lon: 6.1503,
  }),
  createArea(
    'Enclos de la Concorde',
    'Charmilles',
    'Un enclos rénové en 2022, près de la maison de la Concorde.',
    { lat: 46.2086, lon: 6.1145 },
  ),
  createArea(
    'Enclos de la rue Soubeyran',
    'Rue Soubeyran',
    'Un enclos de quartier, à l’angle de l’avenue Soret.',
    { lat: 46.2103, lon: 6.1219 },
  ),
  createArea(
    'Parc des Contamines',
    'Rue de Contamines',
    'Un enclos de quartier, entre Malagnou et Florissant.',
    { lat: 46.1966, lon: 6.1597 },
  ),
];

const CITY_UNFENCED_AREAS: PlaceDraft[] = [
  createArea(
    'Plaine de Plainpalais',
    'Plainpalais',
    'Un secteur de liberté en plein centre, à respecter selon les panneaux. Le rappel doit être sûr : la circulation est proche.',
  ),
  {
    ...createArea(
      'Bois de la Bâtie',
      'La Jonction',
      'Les chiens courent librement sur les chemins boisés, mais pas sur la prairie centrale.',
    ),
    photos: getScenePhotoPaths('parkPath'),
  },
  createArea('Parc de Budé', 'Petit-Saconnex', 'Un secteur de liberté signalé, du côté de l’avenue de Budé.'),
  createArea('Parc Rigot', 'Nations', 'Un secteur de liberté signalé, le long de l’avenue de la Paix.'),
  createArea(
    'Espace de liberté de La Grange',
    'Eaux-Vives',
    'Seul le secteur signalé se parcourt sans laisse, et non tout le parc.',
    { lat: 46.204, lon: 6.1678 },
  ),
  createArea(
    'Pelouse de Moillebeau',
    'Petit-Saconnex',
    'Une pelouse ouverte, proche de la rue de Moillebeau.',
    { lat: 46.2192, lon: 6.1316 },
  ),
  createArea(
    'Rive de l’Arve aux Vernets',
    'Les Acacias',
    'Un chemin au fil de l’Arve, sur la rive gauche. Le courant est fort.',
    { lat: 46.19525, lon: 6.13246 },
  ),
];

const COMMUNE_AREAS: PlaceDraft[] = [
  createArea(
    'Bois des Frères',
    'Vernier',
    'Le haut du bois se parcourt sans laisse, sauf du 1er avril au 15 juillet.',
  ),
  createArea(
    'Parc des Evaux',
    'Onex',
    'Un seul secteur du site est ouvert aux chiens sans laisse : suivez les panneaux.',
  ),
  createArea(
    'Parc Sarasin',
    'Grand-Saconnex',
    'Un parc à chiens occupe une partie du domaine, côté chemin Edouard-Sarasin.',
  ),
  createArea('Chapeau-du-Curé', 'Grand-Saconnex', 'Une parcelle de 7 100 m² réservée aux chiens.', {
    lat: 46.2355,
    lon: 6.1275,
  }),
  createArea(
    'Campagne Lullin',
    'Genthod',
    'Douze hectares de bois et de prairies : le plus grand espace de liberté du canton.',
    { lat: 46.2655, lon: 6.1545 },
  ),
  createArea(
    'Bois de Belle-Idée',
    'Thônex',
    'Le bois se parcourt sans laisse, à l’exception du parcours Vita.',
    { lat: 46.2065, lon: 6.2085 },
  ),
  {
    ...createArea('Morillon-Parc', 'Onex', 'Un enclos de quartier, rue des Bossons.', {
      lat: 46.1868,
      lon: 6.1035,
    }),
    isFenced: true,
  },
  {
    ...createArea('Parc Marcelly', 'Thônex', 'Un enclos à chiens dans le parc communal.', {
      lat: 46.1905,
      lon: 6.203,
    }),
    isFenced: true,
  },
];

/** Real off-leash areas, approximately placed. */
export const OFF_LEASH_AREAS: PlaceDraft[] = [
  ...CITY_FENCED_AREAS.map((area) => ({ ...area, isFenced: true, sourceUrl: CITY_RULES_URL })),
  ...CITY_UNFENCED_AREAS.map((area) => ({ ...area, isFenced: false, sourceUrl: CITY_RULES_URL })),
  ...COMMUNE_AREAS,
];
