import type { PromotionFields } from '../../domain/promotions/promotion';
import type { SeedContext } from './context';
import { getRelativeInstant } from './relativeDates';
import { writeNewContent } from './writeNewContent';

interface DemoPromotion extends Omit<PromotionFields, 'startsAt' | 'endsAt'> {
  id: string;
  /** The first and the last day of validity, counted from today. */
  days: [number, number];
}

/** The businesses and their offers are fictional. */
const DEMO_PROMOTIONS: DemoPromotion[] = [
  {
    id: 'premier-toilettage',
    businessName: 'Poil & Plume',
    category: 'grooming',
    title: 'Premier toilettage complet',
    discountText: '−20 %',
    details:
      'Bain, séchage, coupe et griffes pour une première visite. Sur rendez-vous, du mardi au samedi. Un chien par foyer.',
    code: 'CABOT20',
    isExclusive: true,
    days: [-7, 21],
  },
  {
    id: 'friandises-sechees',
    businessName: 'La Gamelle du Lac',
    category: 'food',
    title: 'Friandises séchées de la région',
    discountText: '3 pour 2',
    details: 'Le sachet le moins cher est offert. Dans la limite des stocks.',
    code: null,
    isExclusive: false,
    days: [-12, 1],
  },
  {
    id: 'cours-chiot',
    businessName: 'École Bon Chien',
    category: 'training',
    title: 'Un cours d’essai pour votre chiot',
    discountText: 'Offert',
    details:
      'Une heure en petit groupe, pour les chiots de moins de 6 mois. Apportez le carnet de vaccination.',
    code: 'CHIOT-CABOT',
    isExclusive: true,
    days: [-3, 49],
  },
  {
    id: 'bilan-senior',
    businessName: 'Cabinet des Saules',
    category: 'health',
    title: 'Bilan de santé pour chien senior',
    discountText: '−15 %',
    details: 'Examen et prise de sang pour les chiens de 8 ans et plus. Traitements non compris.',
    code: 'SENIOR15',
    isExclusive: false,
    days: [-20, 64],
  },
  {
    id: 'manteaux-et-harnais',
    businessName: 'Atelier Médor',
    category: 'accessories',
    title: 'Manteaux et harnais',
    discountText: '−30 %',
    details: 'Sur les articles marqués d’une pastille verte. Essayage sur place.',
    code: null,
    isExclusive: false,
    days: [-5, 30],
  },
  {
    id: 'journee-de-garde',
    businessName: 'La Niche d’à côté',
    category: 'care',
    title: 'Première journée de garde',
    discountText: '−CHF 20',
    details: 'De 8 h à 18 h, deux promenades comprises. Une courte visite de présentation est demandée.',
    code: 'NICHE20',
    isExclusive: true,
    days: [-1, 40],
  },
  {
    id: 'sac-de-croquettes',
    businessName: 'Croque-Léman',
    category: 'food',
    title: 'Grand sac de croquettes, livré à vélo',
    discountText: '−10 %',
    details: 'Dès 10 kg, pour une livraison en Ville de Genève ou à Carouge.',
    code: 'VELO10',
    isExclusive: false,
    days: [-9, 75],
  },
  {
    id: 'medaille-gravee',
    businessName: 'Atelier Médor',
    category: 'accessories',
    title: 'Médaille gravée à votre numéro',
    discountText: 'Offerte',
    details: 'À l’achat d’un collier.',
    code: null,
    isExclusive: false,
    days: [-14, -1],
  },
  {
    id: 'seance-agility',
    businessName: 'École Bon Chien',
    category: 'training',
    title: 'Découverte de l’agility',
    discountText: '−25 %',
    details: 'Trois séances, pour les chiens de plus d’un an.',
    code: 'AGILITY25',
    isExclusive: true,
    days: [7, 37],
  },
];

export async function seedPromotions(context: SeedContext): Promise<string> {
  const promotions = DEMO_PROMOTIONS.map(({ days: [firstDay, lastDay], ...fields }) => ({
    ...fields,
    startsAt: getRelativeInstant(context.now, firstDay),
    endsAt: getRelativeInstant(context.now, lastDay + 1),
  }));
  await writeNewContent(context, 'promotions', promotions);
  return `${promotions.length} promotions`;
}
