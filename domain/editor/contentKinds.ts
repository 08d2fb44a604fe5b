import { z } from 'zod';

import type { InfoArticle } from '../articles/infoArticle';
import type { CityEvent } from '../events/event';
import type { Place } from '../places/place';
import type { Promotion } from '../promotions/promotion';
import type { RedZone } from '../zones/redZone';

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
