import type { DogPolicy } from '../../domain/places/place';
import type { Random } from './random';
import type { VenueCategory } from './venueNames';

/** No sentence names a cuisine, so that any of them suits any venue name. */
const INTRODUCTIONS = {
  restaurant: [
    'Une carte courte, qui change avec les saisons.',
    'Une adresse familiale où tout est fait maison.',
    'Des assiettes à partager dans une salle lumineuse.',
    'Le rendez-vous du quartier pour le plat du jour.',
    'Une vingtaine de couverts et une cuisine ouverte sur la salle.',
    'Des portions généreuses et un service sans manières.',
    'Les légumes viennent de la campagne genevoise, les desserts de la maison.',
    'Une salle boisée, animée à midi et plus calme le soir.',
    'Une cuisine soignée, avec toujours deux plats végétariens.',
    'De grandes tablées et des recettes transmises depuis trois générations.',
    'Une petite salle vite remplie : mieux vaut réserver.',
    'On y vient pour le menu de midi, on y reste pour les desserts.',
  ],
  bar: [
    'Des vins genevois au verre et des planchettes à partager.',
    'Huit bières artisanales à la pression, renouvelées chaque mois.',
    'Café le matin, apéritif dès la fin de l’après-midi.',
    'Des cocktails de saison et une musique qui laisse parler.',
    'Un comptoir de quartier, avec ses habitués et ses jeux de cartes.',
    'Une salle voûtée, fraîche même en plein été.',
    'Des fauteuils dépareillés, des vinyles et des sirops maison.',
    'Calme en semaine, très animé le vendredi soir.',
  ],
};

const INSIDE_NOTES = [
  'Les chiens s’installent sous la table.',
  'Les tables du fond laissent de la place pour s’allonger.',
  'Annoncez votre chien en réservant, on vous gardera un coin tranquille.',
  'L’équipe a souvent une friandise en poche.',
  'Les chiens sont les bienvenus, tenus en laisse.',
  'Avec un chien, préférez les heures creuses.',
];

const TERRACE_NOTES = [
  'Les chiens sont accueillis en terrasse, à l’ombre des parasols.',
  'La terrasse sur cour, à l’abri du trafic, est ouverte aux chiens.',
  'Avec un chien, on s’installe dehors : la terrasse est couverte.',
  'La salle est trop étroite pour les chiens, mais la terrasse les attend.',
];

const OPENING_NOTES = {
  restaurant: [
    'Mardi à samedi, 11 h 30 – 23 h',
    'Lundi à vendredi, 11 h 30 – 14 h 30 et 18 h 30 – 22 h',
    'Tous les jours, 12 h – 22 h 30',
    'Mercredi à dimanche, 12 h – 22 h',
    'Lundi à samedi, 11 h – 23 h',
    'Mardi à samedi, midi et soir. Fermé en août',
    'Le soir dès 18 h 30, sauf le lundi',
  ],
  bar: [
    'Mardi à samedi, 17 h – 1 h',
    'Tous les jours, 16 h – minuit',
    'Lundi à samedi, 7 h 30 – 23 h',
    'Mercredi à dimanche, 17 h – 2 h',
    'Dès 16 h 30, sauf le dimanche',
  ],
};

export function generateDescription(
  random: Random,
  category: VenueCategory,
  policy: DogPolicy | null,
): string {
  const introduction = random.pickItem(INTRODUCTIONS[category]);
  return policy === null
    ? introduction
    : `${introduction} ${random.pickItem(policy.inside ? INSIDE_NOTES : TERRACE_NOTES)}`;
}

export function generateOpeningNotes(random: Random, category: VenueCategory): string {
  return random.pickItem(OPENING_NOTES[category]);
}
