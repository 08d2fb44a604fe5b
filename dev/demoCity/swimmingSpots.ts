import type { Coordinates } from '../../domain/geo/coordinates';
import { getScenePhotoPaths } from './photos';
import type { PlaceDraft } from './records';

function createSpot(name: string, address: string, position: Coordinates, description: string): PlaceDraft {
  return { category: 'beach', name, ...position, address, description, isFenced: false, isVerified: true };
}

/** No source confirms the current rule of these real spots. */
const REAL_SPOTS = [
  createSpot(
    'Accès à l’eau du Saugy',
    'Genthod',
    { lat: 46.26481, lon: 6.16213 },
    'À l’entrée du débarcadère. Du 15 mai au 15 septembre, la laisse est obligatoire et les pontons sont interdits. La règle a pu changer depuis 2023.',
  ),
  createSpot(
    'Accès à l’eau des Pêcheurs',
    'Versoix',
    { lat: 46.28633, lon: 6.16785 },
    'Près de la cabane des pêcheurs. Le parc Joli-Port et la plage de Port-Choiseul, voisins, sont interdits aux chiens.',
  ),
  createSpot(
    'Plage d’Allaman',
    'Allaman (Vaud)',
    { lat: 46.46074, lon: 6.39529 },
    'Une plage ombragée que des propriétaires recommandent, sans confirmation de la commune.',
  ),
  createSpot(
    'Plage de Sciez',
    'Sciez (France)',
    { lat: 46.34586, lon: 6.38798 },
    'Les chiens y seraient tolérés, sans y être autorisés. Lisez les panneaux en arrivant.',
  ),
];

/** The canton's public beaches are closed to dogs, so its spots are called "accès à l’eau". */
const FICTIONAL_SPOTS = [
  {
    ...createSpot(
      'Accès à l’eau des Galets',
      'Cologny',
      { lat: 46.2243, lon: 6.18229 },
      'Une petite grève en pente douce, où les chiens ont pied sur plusieurs mètres.',
    ),
    photos: getScenePhotoPaths('shore'),
  },
  createSpot(
    'Accès à l’eau de la Vieille-Cale',
    'Sécheron',
    { lat: 46.22529, lon: 6.15067 },
    'Une ancienne rampe à bateaux, glissante après la pluie. Évitez les jours de bise.',
  ),
  createSpot(
    'Accès à l’eau des Peupliers',
    'Bellevue',
    { lat: 46.25188, lon: 6.15503 },
    'Quelques mètres de rive à l’ombre, au calme en semaine.',
  ),
  createSpot(
    'Accès à l’eau du Héron',
    'Collonge-Bellerive',
    { lat: 46.25605, lon: 6.19526 },
    'Une eau claire et peu profonde, idéale pour une première baignade.',
  ),
  createSpot(
    'Accès à l’eau des Amarres',
    'Hermance',
    { lat: 46.29619, lon: 6.24012 },
    'Des galets plats au bout d’un chemin. En été, vérifiez l’absence d’algues bleues.',
  ),
  createSpot(
    'Accès à l’eau du Méandre',
    'Champel',
    { lat: 46.18394, lon: 6.15003 },
    'Un banc de gravier au bord de l’Arve, pour se mouiller les pattes. L’eau est froide et le courant fort.',
  ),
  {
    ...createSpot(
      'Plage des Deux-Saules',
      'Coppet (Vaud)',
      { lat: 46.31468, lon: 6.1921 },
      'Une anse de sable et de gravier, avec de la place pour lancer la balle.',
    ),
    photos: getScenePhotoPaths('shore'),
  },
  createSpot(
    'Plage de la Barque',
    'Chens-sur-Léman (France)',
    { lat: 46.32222, lon: 6.25633 },
    'Une longue grève sauvage, face au Jura. Emportez le passeport de votre chien.',
  ),
];

export const SWIMMING_SPOTS: PlaceDraft[] = [
  ...REAL_SPOTS.map((spot) => ({ ...spot, isVerified: false })),
  ...FICTIONAL_SPOTS,
];
