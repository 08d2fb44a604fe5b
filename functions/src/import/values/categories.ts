import type { InfoArticleFields } from '../../../../domain/articles/infoArticle';
import type { EventFields } from '../../../../domain/events/event';
import type { PlaceCategory } from '../../../../domain/places/place';
import type { PromotionFields } from '../../../../domain/promotions/promotion';
import { type MappedRow, readLine } from '../columns/mappedRow';
import { ImportError } from '../importError';
import { createEnumParser } from './scalarValues';

export const parsePlaceCategory = createEnumParser<PlaceCategory>({
  park: 'parc, parcs, parks, jardin, jardins, garden, square, promenade, espace vert, parc et jardins',
  offleash: 'espace de liberté, espaces de liberté, parc à chiens, parc canin, dog park',
  beach: 'plage, plages, beaches, baignade, accès à l’eau',
  restaurant: 'restaurants, brasserie, pizzeria, café-restaurant, café, tea-room',
  bar: 'bars, pub, buvette, bar à vin',
});

export const parseEventType = createEnumParser<EventFields['type']>({
  social: 'rencontre, rencontres, balade, sortie, rassemblement',
  seminar: 'séminaire, séminaires, conférence, conférences, atelier',
  attraction: 'attractions, nouveauté, nouveautés, animation',
});

export const parsePromotionCategory = createEnumParser<PromotionFields['category']>({
  grooming: 'toilettage',
  food: 'alimentation, nourriture',
  health: 'santé, vétérinaire',
  training: 'éducation, dressage',
  accessories: 'accessoires',
  care: 'garde, pension',
});

export const parseArticleSection = createEnumParser<InfoArticleFields['section']>({
  emergency: 'urgence, urgences',
  import: 'importation',
  travel: 'voyage, voyages, voyager',
  laws: 'loi, lois, règles, lois et règles',
});

/** Returns the row's own category if it is a known one, else that of the `category` option. */
export function readCategory<Category>(
  row: MappedRow,
  parse: (text: string) => Category | undefined,
): Category {
  const text = readLine(row, 'category') ?? '';
  const category = parse(text) ?? parse(row.category ?? '');
  if (category === undefined) {
    throw new ImportError('unknownCategory', { field: 'category', value: text });
  }
  return category;
}
