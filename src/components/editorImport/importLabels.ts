import { ARTICLE_SECTIONS } from '@domain/articles/infoArticle';
import { EVENT_TYPES } from '@domain/events/event';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@domain/import/importContracts';
import type { ContentImportKind } from '@domain/import/importFields';
import type { ImportProblem } from '@domain/import/importProblem';
import { PLACE_CATEGORIES } from '@domain/places/place';
import { PROMOTION_CATEGORIES } from '@domain/promotions/promotion';

import { CONTENT_KINDS_BY_IMPORT_KIND } from '@/hooks/editorImport/importJob';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';

/** The parameters of the messages that state a limit. */
export const IMPORT_LIMITS = {
  maxMegabytes: MAX_IMPORT_BYTES / 2 ** 20,
  maxRows: formatInteger(MAX_IMPORT_ROW_COUNT),
};

export function getKindLabel(kind: ContentImportKind): string {
  return translate(`editor.kinds.${CONTENT_KINDS_BY_IMPORT_KIND[kind]}.title`);
}

export function getCategoryOptions(kind: ContentImportKind): { value: string; label: string }[] {
  switch (kind) {
    case 'places':
      return PLACE_CATEGORIES.map((value) => ({ value, label: translate(`places.categories.${value}`) }));
    case 'events':
      return EVENT_TYPES.map((value) => ({ value, label: translate(`events.types.${value}`) }));
    case 'promotions':
      return PROMOTION_CATEGORIES.map((value) => ({ value, label: translate(`offers.categories.${value}`) }));
    case 'articles':
      return ARTICLE_SECTIONS.map((value) => ({ value, label: translate(`info.sections.${value}.title`) }));
    case 'red-zones':
      return [];
  }
}

export function getRowLabel(row: number): string {
  return translate('editorImport.preview.row', { row });
}

/** Names the row, the record, the field and the rejected text, where the problem has them. */
export function getProblemSubject({ cause, row, field, value, recordName }: ImportProblem): string {
  const isValueShown = value && cause !== 'duplicateRow';
  return [
    row !== null && getRowLabel(row),
    recordName,
    field !== null && cause !== 'noGeometry' && translate(`editorImport.fields.${field}`),
    isValueShown && translate('editorImport.preview.quotedValue', { value }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getProblemMessage({ cause, value }: ImportProblem): string {
  return translate(`editorImport.causes.${cause}`, { ...IMPORT_LIMITS, firstRow: value ?? '' });
}
