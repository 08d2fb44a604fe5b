import { z } from 'zod';

import { type InfoArticle, infoArticleFieldsSchema } from '../articles/infoArticle';
import { type CityEvent, eventFieldsSchema } from '../events/event';
import { type Place, placeFieldsSchema } from '../places/place';
import { type Promotion, promotionFieldsSchema } from '../promotions/promotion';
import { type RedZone, redZoneFieldsSchema } from '../zones/redZone';
import { findShapeProblem } from './zoneShape';

/** Each kind is the name of its Firestore collection. */
export const CONTENT_KINDS = ['places', 'redZones', 'promotions', 'events', 'infoArticles'] as const;

export const contentKindSchema = z.enum(CONTENT_KINDS);

export type ContentKind = z.infer<typeof contentKindSchema>;

export interface ContentByKind {
  places: Place;
  redZones: RedZone;
  promotions: Promotion;
  events: CityEvent;
  infoArticles: InfoArticle;
}

/** An article is stored as HTML and edited as Markdown. An unedited body is sent back as HTML. */
export const bodyFormatSchema = z.enum(['html', 'markdown']);

export type BodyFormat = z.infer<typeof bodyFormatSchema>;

const activeShape = { active: z.boolean() };

/** The fields that an editor may set. Parsing strips all others, such as the rating counters. */
export const EDITABLE_FIELD_SCHEMAS = {
  places: placeFieldsSchema.extend(activeShape),
  redZones: redZoneFieldsSchema.extend(activeShape).refine((zone) => findShapeProblem(zone) === null, {
    path: ['polygon'],
    message: 'Each ring must enclose an area without crossing itself, and exclusions must overlap polygon',
    // Checking a ring takes quadratic time, so its length is validated first.
    when: ({ issues }) => issues.length === 0,
  }),
  promotions: promotionFieldsSchema.safeExtend(activeShape),
  events: eventFieldsSchema.safeExtend(activeShape),
  infoArticles: infoArticleFieldsSchema.extend({
    ...activeShape,
    bodyFormat: bodyFormatSchema.default('html'),
  }),
} satisfies Record<ContentKind, z.ZodType>;
