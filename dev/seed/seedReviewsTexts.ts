import type { DogPolicy } from '../../domain/places/place';
import type { Stars } from '../../domain/ratings/rating';
import type { Random } from '../demoCity/random';

export const REVIEWER_NAMES = (
  'Aline, Bastien, Chloé R., Damien, Elsa, Fabio, Gaëlle, Hugo M., Inès, Jonas, Karim, Laure, Maël, Nadia, ' +
  'Olivier, Priya, Quentin, Rosa, Samuel, Tania, Ulysse, Valérie, William, Yasmine, Zoé, Anne-Sophie, Bruno, ' +
  'Céline et Tao, Diego, Émilie, Florian, Giulia, Hélène, Ivan, Joana, Loïc, Marta, Noémie, Pascal, Sandrine'
).split(', ');

const DOG_NAMES = ['Moka', 'Pixel', 'Ulko', 'Praline', 'Tao', 'Oslo', 'Biscotte', 'Gaïa', 'Filou', 'Sushi'];

const WELCOME_SENTENCES: Record<Stars, string[]> = {
  5: [
    '{dog} a eu droit à un biscuit avant même que nous commandions.',
    'Le personnel connaît déjà {dog} par son prénom.',
    'On sent que les chiens sont attendus, pas seulement tolérés.',
    'Notre halte préférée après la balade du dimanche.',
    'On nous a proposé d’office la table la plus tranquille.',
    '{dog} tire sur la laisse dès que nous passons devant.',
    'Première sortie de notre chiot, et une équipe d’une patience d’ange.',
  ],
  4: [
    'Accueil souriant, {dog} a dormi sous la table du début à la fin.',
    'Bonne adresse avec un chien, surtout en semaine.',
    'Précisez en réservant que vous venez avec un chien : on vous garde un coin.',
    'Un peu d’attente, mais une caresse pour {dog} en arrivant.',
    'Trois chiens ce jour-là, et tout s’est bien passé.',
    'Simple et chaleureux, nous reviendrons avec {dog}.',
  ],
  3: [
    'Les chiens sont admis, sans attention particulière.',
    'Tables serrées : {dog} ne savait pas où se coucher.',
    'Bien en début de service, trop bruyant ensuite pour un chien sensible.',
    'L’accueil dépend beaucoup de la personne qui vous sert.',
  ],
  2: [
    'Placés en plein passage, nous avons dû déplacer {dog} sans arrêt.',
    'Chien toléré du bout des lèvres.',
    'Musique trop forte, {dog} n’a pas tenu vingt minutes.',
  ],
  1: [
    'On nous a fait comprendre que {dog} dérangeait.',
    'Une demi-heure d’attente debout, pour finir à côté des poubelles.',
  ],
};

const PRAISE_SENTENCES = [
  'Service rapide et aimable.',
  'Les prix restent sages pour Genève.',
  'Jolie sélection de vins du canton.',
  'Pensez à réserver le vendredi soir.',
  'Et le café est excellent.',
];

function getPolicySentences({ inside, waterBowl, maxSize }: DogPolicy): string[] {
  return [
    inside
      ? 'Pratique les jours de bise, on peut rester en salle.'
      : 'En terrasse seulement, mais à l’ombre.',
    waterBowl ? 'La gamelle est arrivée avant la carte.' : 'Prévoyez votre gamelle.',
    maxSize === null ? 'Assez de place pour un grand chien.' : 'Plutôt pour les petits gabarits.',
  ];
}

/** Returns a comment that agrees with the stars and the venue's policy, or sometimes none. */
export function generateComment(
  random: Random,
  stars: Stars,
  policy: DogPolicy,
  sequenceNumber: number,
): string {
  if (random.getBoolean(0.12)) {
    return '';
  }
  // Cycling through the sentences keeps consecutive reviews of a venue different.
  const welcomes = WELCOME_SENTENCES[stars];
  const sentences = [
    (welcomes[sequenceNumber % welcomes.length] ?? '').replace('{dog}', random.pickItem(DOG_NAMES)),
  ];
  if (stars >= 4 && random.getBoolean(0.5)) {
    sentences.push(random.pickItem(getPolicySentences(policy)));
  }
  if (stars >= 3 && random.getBoolean(0.4)) {
    sentences.push(random.pickItem(PRAISE_SENTENCES));
  }
  return sentences.join(' ').replaceAll(' :', '\u00a0:');
}
