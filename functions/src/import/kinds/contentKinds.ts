import type { ContentImportKind } from '../../../../domain/import/importFields';
import { articleKind } from './articleKind';
import type { ContentKind } from './contentKind';
import { eventKind } from './eventKind';
import { placeKind } from './placeKind';
import { promotionKind } from './promotionKind';
import { zoneKind } from './zoneKind';

export const CONTENT_KINDS: Record<ContentImportKind, ContentKind> = {
  places: placeKind,
  'red-zones': zoneKind,
  events: eventKind,
  promotions: promotionKind,
  articles: articleKind,
};
