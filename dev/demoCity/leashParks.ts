import { getFeatureCenter } from './geometry';
import { getScenePhotoPaths } from './photos';
import { CITY_RULES_URL, type PlaceDraft } from './records';

/** A real park whose rule is unknown, so it is not verified. */
function createPark(name: string, address: string, description: string): PlaceDraft {
  return { category: 'park', name, ...getFeatureCenter(name), address, description, isVerified: false };
}

/** A real park of the Ville de Genève, which admits leashed dogs on its paths. */
function createCityPark(name: string, address: string, description: string): PlaceDraft {
  return {
    ...createPark(name, address, description),
    isFenced: false,
    sourceUrl: CITY_RULES_URL,
    isVerified: true,
  };
}

export const LEASH_PARKS: PlaceDraft[] = [
  {
    ...createCityPark(
      'Parc des Bastions',
      'Vieille-Ville',
      'Une grande allée ombragée entre l’Université et le mur des Réformateurs. Le matin, on y croise surtout des habitués.',
    ),
    hasWaterPoint: true,
    photos: getScenePhotoPaths('parkPath'),
  },
  {
    ...createCityPark(
      'Parc La Grange',
      'Eaux-Vives',
      'De longues allées sous de très vieux arbres, en pente douce vers le lac.',
    ),
    hasWaterPoint: true,
    photos: getScenePhotoPaths('parkPath'),
  },
  createCityPark(
    'Jardin anglais',
    'Quai du Général-Guisan',
    'Une courte boucle face à la rade, très fréquentée l’après-midi.',
  ),
  createCityPark(
    'Parc des Eaux-Vives',
    'Eaux-Vives',
    'Des chemins vallonnés, de grands conifères et une belle vue sur le lac.',
  ),
  createCityPark(
    'Parc Mon-Repos',
    'Rue de Lausanne',
    'Le début d’une longue promenade au bord du lac, à l’ombre des platanes.',
  ),
  createCityPark(
    'La Perle du Lac',
    'Rue de Lausanne',
    'Des allées au fil de l’eau, avec le Mont-Blanc en face par temps clair.',
  ),
  createCityPark(
    'Parc de Vermont',
    'Nations',
    'Un parc de quartier tranquille, pratique pour la sortie de midi.',
  ),
  createCityPark(
    'Parc Beaulieu',
    'Les Grottes',
    'De grands cèdres et des bancs au calme, à dix minutes de la gare.',
  ),
  createCityPark(
    'Parc des Cropettes',
    'Les Grottes',
    'Un parc ombragé juste derrière la gare, parfait avant de prendre le train.',
  ),
  createCityPark(
    'Parc Trembley',
    'Petit-Saconnex',
    'Une ancienne campagne plantée de chênes. Le jardin de la Paix, voisin, est interdit aux chiens.',
  ),
  createCityPark(
    'Parc Geisendorf',
    'Servette',
    'Des allées boisées autour d’une école. L’enclos à chiens est fermé depuis le 1er juin 2026.',
  ),
  createCityPark('Parc Hentsch', 'Charmilles', 'Un parc récent aux allées larges et plates.'),
  createCityPark('Parc des Chaumettes', 'Plainpalais', 'Une halte de verdure à deux pas de l’hôpital.'),
  createCityPark(
    'Promenade de l’Observatoire',
    'Vieille-Ville',
    'Une butte tranquille, face au Musée d’art et d’histoire.',
  ),
  createCityPark('Parc de Malagnou', 'Route de Malagnou', 'Quelques allées ombragées autour du Muséum.'),
  createPark(
    'Parc de l’Ariana',
    'Nations',
    'Un vaste domaine arboré, dont une partie seulement est ouverte au public.',
  ),
  createPark('Bout-du-Monde', 'Champel', 'Une boucle de l’Arve, autour des terrains de sport.'),
  createPark('Parc Cottier', 'Carouge', 'Un petit parc à l’écart des rues du Vieux-Carouge.'),
  createPark('Parc Navazza-Oltramare', 'Lancy', 'Une grande campagne ouverte, avec vue sur le Salève.'),
  createPark('Parc Louis-Bertrand', 'Lancy', 'Un parc de quartier bordé de grands arbres.'),
  createPark('Domaine de Penthes', 'Pregny-Chambésy', 'Un domaine en pente qui domine le lac.'),
  createPark('Parc Stagni', 'Chêne-Bougeries', 'Un parc ancien aux arbres remarquables.'),
  createPark('Pré Byron', 'Cologny', 'Un pré en balcon sur la rade et le Jura.'),
];
