import { lightFormat } from 'date-fns/lightFormat';

import { type InfoArticleFields, infoArticleFieldsSchema } from '../../../../domain/articles/infoArticle';
import { type EventFields, eventFieldsSchema } from '../../../../domain/events/event';
import { getBounds, getBoundsCenter } from '../../../../domain/geo/coordinates';
import type { ContentImportKind } from '../../../../domain/import/importFields';
import {
  isVenue,
  PLACE_DEFAULTS,
  type PlaceFields,
  placeFieldsSchema,
} from '../../../../domain/places/place';
import { type PromotionFields, promotionFieldsSchema } from '../../../../domain/promotions/promotion';
import { toCityTime } from '../../../../domain/time/cityTime';
import { type RedZoneFields, redZoneFieldsSchema } from '../../../../domain/zones/redZone';
import { type ContentKind, defineContentKind } from './contentKind';

const ZONE_MATCH_RADIUS_METERS = 25;
const PLACE_MATCH_RADIUS_METERS = 100;

/** Two sources can put the pin of one large park far apart. */
const PARK_MATCH_RADIUS_METERS = 300;

/** Shows in a preview how a date was understood. */
function formatCityDateTime(instant: number): string {
  return lightFormat(toCityTime(instant), "dd.MM.yyyy HH'h'mm");
}

export const placeKind = defineContentKind<PlaceFields>({
  collectionName: 'places',
  schema: placeFieldsSchema,
  defaults: PLACE_DEFAULTS,
  summarize: ({ name, address, category, lat, lon }) => ({
    label: name,
    detail: address,
    qualifier: isVenue({ category }) ? 'venue' : category,
    area: {
      center: { lat, lon },
      radiusMeters: category === 'park' ? PARK_MATCH_RADIUS_METERS : PLACE_MATCH_RADIUS_METERS,
    },
  }),
});

const zoneKind = defineContentKind<RedZoneFields>({
  collectionName: 'redZones',
  schema: redZoneFieldsSchema,
  defaults: { season: null, sourceUrl: null },
  summarize: ({ name, ruleText, polygon }) => ({
    label: name,
    detail: ruleText,
    qualifier: '',
    area: { center: getBoundsCenter(getBounds(polygon)), radiusMeters: ZONE_MATCH_RADIUS_METERS },
  }),
});

const eventKind = defineContentKind<EventFields>({
  collectionName: 'events',
  schema: eventFieldsSchema,
  defaults: { description: '' },
  summarize: ({ title, address, startsAt }) => ({
    label: title,
    detail: `${formatCityDateTime(startsAt)} · ${address}`,
    qualifier: String(startsAt),
    area: null,
  }),
});

const promotionKind = defineContentKind<PromotionFields>({
  collectionName: 'promotions',
  schema: promotionFieldsSchema,
  defaults: { details: '', code: null, isExclusive: false },
  summarize: ({ title, businessName, startsAt }) => ({
    label: title,
    detail: `${formatCityDateTime(startsAt)} · ${businessName}`,
    qualifier: `${businessName} ${startsAt}`,
    area: null,
  }),
});

export const articleKind = defineContentKind<InfoArticleFields>({
  collectionName: 'infoArticles',
  schema: infoArticleFieldsSchema,
  defaults: { summary: '', phone: null, order: 0, locale: 'fr', sourceUrl: null, verifiedAt: null },
  summarize: ({ title, summary, section, locale }) => ({
    label: title,
    detail: summary,
    qualifier: `${section} ${locale}`,
    area: null,
  }),
});

export const CONTENT_KINDS: Record<ContentImportKind, ContentKind> = {
  places: placeKind,
  'red-zones': zoneKind,
  events: eventKind,
  promotions: promotionKind,
  articles: articleKind,
};
