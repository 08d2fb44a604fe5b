import { EVENT_TYPES } from '../events/event';
import { ARTICLE_SECTIONS } from '../articles/infoArticle';
import { PLACE_CATEGORIES } from '../places/place';
import { PROMOTION_CATEGORIES } from '../promotions/promotion';

/** The kinds stored in Firestore. Streets are bundled with the functions, so only the CLI imports them. */
export const CONTENT_IMPORT_KINDS = ['places', 'red-zones', 'events', 'promotions', 'articles'] as const;

export const IMPORT_KINDS = [...CONTENT_IMPORT_KINDS, 'streets'] as const;

export type ContentImportKind = (typeof CONTENT_IMPORT_KINDS)[number];
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** `position` is "lat, lon" in one column; `geometry` is a GeoJSON geometry in one column. */
const LOCATION_FIELDS = ['lat', 'lon', 'position', 'geometry'] as const;
const ADDRESS_FIELDS = ['address', 'houseNumber', 'postcode', 'locality'] as const;
const PERIOD_FIELDS = ['startsAt', 'startTime', 'endsAt', 'endTime'] as const;
export const POLICY_FIELDS = ['inside', 'terraceOnly', 'waterBowl', 'maxSize'] as const;

/**
 * The fields that a column can be mapped to. `dogAccess` says whether dogs are admitted at all, `sourceId`
 * is the publisher's identifier, and `recordId` and `recordVersion` come from an export of places.
 */
export const IMPORT_FIELDS = {
  places: [
    'name',
    'category',
    ...LOCATION_FIELDS,
    ...ADDRESS_FIELDS,
    'description',
    'openingNotes',
    'phone',
    'dogAccess',
    ...POLICY_FIELDS,
    'isFenced',
    'hasWaterPoint',
    'sourceUrl',
    'sourceId',
    'recordId',
    'recordVersion',
  ],
  'red-zones': [
    'name',
    'geometry',
    'ruleText',
    'seasonStart',
    'seasonEnd',
    'dogAccess',
    'sourceUrl',
    'sourceId',
  ],
  events: [
    'title',
    'category',
    'description',
    ...PERIOD_FIELDS,
    ...LOCATION_FIELDS,
    ...ADDRESS_FIELDS,
    'sourceId',
  ],
  promotions: [
    'businessName',
    'title',
    'category',
    'discountText',
    'details',
    'code',
    'isExclusive',
    ...PERIOD_FIELDS,
    'sourceId',
  ],
  articles: ['title', 'category', 'summary', 'body', 'phone', 'order', 'locale', 'sourceUrl', 'sourceId'],
  streets: ['name', ...LOCATION_FIELDS, 'locality'],
} as const satisfies Record<ImportKind, readonly string[]>;

export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The values of the `category` field and option: an event's type, an article's section, and so on. */
export const IMPORT_CATEGORIES = {
  places: PLACE_CATEGORIES,
  'red-zones': [],
  events: EVENT_TYPES,
  promotions: PROMOTION_CATEGORIES,
  articles: ARTICLE_SECTIONS,
  streets: [],
} as const satisfies Record<ImportKind, readonly string[]>;
