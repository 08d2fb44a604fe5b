import { z } from 'zod';

import { infoArticleFieldsSchema } from '../articles/infoArticle';
import { cityConfig } from '../cityConfig';
import { eventFieldsSchema } from '../events/event';
import { type Coordinates, getBounds, getBoundsCenter, isWithinBounds } from '../geo/coordinates';
import { placeFieldsSchema } from '../places/place';
import { promotionFieldsSchema } from '../promotions/promotion';
import { redZoneFieldsSchema } from '../zones/redZone';
import { bodyFormatSchema, type ContentKind } from './contentKinds';
import { findShapeProblem, type ZoneShape } from './zoneShape';

const activeShape = { active: z.boolean() };

/** An unpublished record may lie anywhere, so that a misplaced one can be withdrawn. */
export function isPositionPublishable({ lat, lon, active }: Coordinates & { active: boolean }): boolean {
  return !active || isWithinBounds({ lat, lon }, cityConfig.bounds);
}

/** Like the importer, judges a zone by its centre. */
export function isZonePublishable({ polygon, active }: ZoneShape & { active: boolean }): boolean {
  return isPositionPublishable({ ...getBoundsCenter(getBounds(polygon)), active });
}

const OUT_OF_BOUNDS_MESSAGE = 'A published record must lie within cityConfig.bounds';

/** The fields that an editor may set. Parsing strips all others, such as the rating counters. */
export const EDITABLE_FIELD_SCHEMAS = {
  places: placeFieldsSchema
    .extend(activeShape)
    .refine(isPositionPublishable, { path: ['lat'], message: OUT_OF_BOUNDS_MESSAGE }),
  redZones: redZoneFieldsSchema
    .extend(activeShape)
    .refine((zone) => findShapeProblem(zone) === null, {
      path: ['polygon'],
      message: 'Each ring must enclose an area without crossing itself, and exclusions must overlap polygon',
      // Checking a ring takes quadratic time, so its length is validated first.
      when: ({ issues }) => issues.length === 0,
    })
    .refine(isZonePublishable, { path: ['polygon'], message: OUT_OF_BOUNDS_MESSAGE }),
  promotions: promotionFieldsSchema.safeExtend(activeShape),
  events: eventFieldsSchema
    .safeExtend(activeShape)
    .refine(isPositionPublishable, { path: ['lat'], message: OUT_OF_BOUNDS_MESSAGE }),
  infoArticles: infoArticleFieldsSchema.extend({
    ...activeShape,
    bodyFormat: bodyFormatSchema.default('html'),
  }),
} satisfies Record<ContentKind, z.ZodType>;
