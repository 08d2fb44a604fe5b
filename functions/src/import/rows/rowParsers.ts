import type { ContentImportKind } from '../../../../domain/import/importFields';
import type { ContentFields } from '../../content/writeContent';
import type { MappedRow } from '../columns/mappedRow';
import { readArticle } from './articleRow';
import { readEvent } from './eventRow';
import { readPlace } from './placeRow';
import { readPromotion } from './promotionRow';
import { parseZoneRow } from './zoneRow';

/** Leaves undefined the fields for which the file has no column. */
type RecordReader = () => ContentFields;

/** Each returns one reader for each record of the row, so that one invalid polygon refuses no other. */
export const ROW_PARSERS: Record<ContentImportKind, (row: MappedRow) => RecordReader[]> = {
  places: (row) => [() => readPlace(row)],
  'red-zones': parseZoneRow,
  events: (row) => [() => readEvent(row)],
  promotions: (row) => [() => readPromotion(row)],
  articles: (row) => [() => readArticle(row)],
};
