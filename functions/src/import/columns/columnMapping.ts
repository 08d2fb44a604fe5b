import type { ImportOptions } from '../../../../domain/import/importContracts';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from '../../../../domain/import/importFields';
import { normalizeText } from '../../../../domain/search/normalizeText';
import { ImportError } from '../importError';
import { COLUMN_ALIASES } from './columnAliases';

const MAX_COLUMN_NAME_LENGTH = 100;

export type ColumnMapping = Partial<Record<ImportField, string>>;

/** Reduces a column name or an enumerated value to the form in which it is compared. */
export function toLookupKey(text: string): string {
  return normalizeText(text.slice(0, MAX_COLUMN_NAME_LENGTH)).replace(/\(.*?\)|\[.*?\]|[^a-z0-9]/g, '');
}

const ALIAS_KEYS = new Map(
  Object.entries(COLUMN_ALIASES).map(([field, aliases]) => [
    field,
    [field, ...aliases.split(',')].map(toLookupKey),
  ]),
);

/** Maps each column to one field at most, and the leftmost of two columns with the same name. */
export function detectMapping(columns: readonly string[], kind: ImportKind): ColumnMapping {
  const columnsByKey = new Map(columns.map((column) => [toLookupKey(column), column] as const).reverse());
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const key = ALIAS_KEYS.get(field)?.find((aliasKey) => columnsByKey.has(aliasKey));
    if (key !== undefined) {
      mapping[field] = columnsByKey.get(key);
      columnsByKey.delete(key);
    }
  }
  return mapping;
}

export function overrideMapping(
  detectedMapping: ColumnMapping,
  overrides: NonNullable<ImportOptions['mapping']>,
  columns: readonly string[],
  kind: ImportKind,
): ColumnMapping {
  const overriddenColumns = new Set(Object.values(overrides));
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const override = overrides[field];
    const detectedColumn = detectedMapping[field];
    if (typeof override === 'string') {
      if (!columns.includes(override)) {
        throw new ImportError('unknownColumn', { field, value: override });
      }
      mapping[field] = override;
    } else if (
      override === undefined &&
      detectedColumn !== undefined &&
      !overriddenColumns.has(detectedColumn)
    ) {
      mapping[field] = detectedColumn;
    }
  }
  return mapping;
}
