import type { EventFields } from '../../domain/events/event';
import { getSavedEventId } from '../../domain/events/savedEvent';
import type { SeedContext } from './context';
import { getRelativeInstant } from './relativeDates';
import { TEST_LOGINS } from './testLogins';
import { writeNewContent } from './writeNewContent';
import { writeRecords } from './writeRecords';

type RelativeTime = [dayOffset: number, hours: number];

interface DemoEvent extends Omit<EventFields, 'startsAt' | 'endsAt'> {
  id: string;
  start: RelativeTime;
  end: RelativeTime;
  active?: false;
}

/** The events are fictional. */
const DEMO_EVENTS: DemoEvent[] = [
  {
    id: 'grande-balade',
    type: 'social',
    title: 'Grande balade du bois de la Bâtie',
    description:
      'Deux heures sur les sentiers boisés, à un rythme qui convient aussi aux chiens âgés.\n\nPrenez une laisse, de l’eau et de bonnes chaussures. Gratuit, sans inscription.',
    address: 'Bois de la Bâtie, Genève',
    lat: 46.1988,
    lon: 6.1222,
    start: [2, 10],
    end: [2, 12],
  },
  {
    id: 'comprendre-son-chien',
    type: 'seminar',
    title: 'Comprendre son chien',
    description:
      'Bâillements, regards détournés, queue basse : une éducatrice explique ce que votre chien essaie de vous dire.\n\nLa soirée se déroule sans les chiens.',
    address: 'Place du Marché, Carouge',
    lat: 46.1839,
    lon: 6.1402,
    start: [5, 19],
    end: [5, 20.5],
  },
  {
    id: 'parcours-agility',
    type: 'attraction',
    title: 'Un nouveau parcours d’agility',
    description: 'Tunnel, slalom et passerelle : venez essayer les agrès, avec les conseils de moniteurs.',
    address: 'Chemin de la Grande-Fin, Vessy',
    lat: 46.1792,
    lon: 6.1655,
    start: [9, 14],
    end: [9, 17],
  },
  {
    id: 'rencontre-des-chiots',
    type: 'social',
    title: 'Rencontre des chiots',
    description: 'Une heure de jeu dans l’enclos, pour les chiots vaccinés de moins d’un an.',
    address: 'Parc Bertrand, Genève',
    lat: 46.1925,
    lon: 6.1587,
    start: [12, 10.5],
    end: [12, 11.5],
  },
  {
    id: 'salon-du-chien-en-ville',
    type: 'attraction',
    title: 'Salon du chien en ville',
    description:
      'Trois jours de démonstrations, d’artisans et de refuges. Les chiens sont les bienvenus, en laisse.',
    address: 'Plaine de Plainpalais, Genève',
    lat: 46.1983,
    lon: 6.1407,
    start: [19, 10],
    end: [21, 18],
  },
  {
    id: 'premiers-secours',
    type: 'seminar',
    title: 'Les gestes de premiers secours',
    description: 'Un atelier pratique sur mannequin : coupure, coup de chaleur, étouffement. Douze places.',
    address: 'Rue de la Servette, Genève',
    lat: 46.2135,
    lon: 6.1322,
    start: [26, 18.5],
    end: [26, 21],
  },
  {
    id: 'apero-des-maitres',
    type: 'social',
    title: 'Apéro des maîtres',
    description: 'Chacun apporte quelque chose à partager, les chiens s’occupent de l’ambiance.',
    address: 'Parc des Franchises, Genève',
    lat: 46.2138,
    lon: 6.1155,
    start: [38, 18],
    end: [38, 20],
  },
  {
    id: 'balade-des-falaises',
    type: 'social',
    title: 'Balade des falaises',
    description: 'Une boucle d’une heure au bord du Rhône.',
    address: 'Sentier des Falaises, Genève',
    lat: 46.2035,
    lon: 6.1265,
    start: [-8, 10],
    end: [-8, 11.5],
  },
  {
    id: 'nuit-du-flair',
    type: 'attraction',
    title: 'La nuit du flair',
    description: 'Un jeu de piste olfactif, à la lampe frontale.',
    address: 'Parc de Budé, Genève',
    lat: 46.2232,
    lon: 6.1268,
    start: [15, 19],
    end: [15, 22],
    active: false,
  },
];

/** One upcoming, one past and one withdrawn event. */
const SAVED_EVENT_IDS = ['comprendre-son-chien', 'balade-des-falaises', 'nuit-du-flair'];

export async function seedEvents(context: SeedContext): Promise<string> {
  const { now } = context;
  const events = DEMO_EVENTS.map(({ start, end, ...fields }) => ({
    ...fields,
    startsAt: getRelativeInstant(now, ...start),
    endsAt: getRelativeInstant(now, ...end),
  }));
  await writeNewContent(context, 'events', events);

  const { userId } = TEST_LOGINS.camille;
  const savedEvents = SAVED_EVENT_IDS.map((eventId) => ({
    id: getSavedEventId(userId, eventId),
    userId,
    eventId,
    savedAt: now,
  }));
  await writeRecords(context, 'savedEvents', savedEvents);
  return `${events.length} events`;
}
