import { type ImportField, type ImportKind, POLICY_FIELDS } from '../../../../domain/import/importFields';
import { ImportError } from '../importError';
import { hasOsmCategoryColumn } from '../rows/osmTags';
import type { SourceTable } from '../reading/sourceTable';
import type { RowOptions } from './mappedRow';

const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  places: ['geometry', 'name', 'category'],
  'red-zones': ['geometry'],
  events: ['title', 'startsAt', 'geometry', 'category'],
  promotions: ['businessName', 'title', 'discountText', 'startsAt', 'endsAt', 'category'],
  articles: ['title', 'body', 'category'],
  streets: ['geometry', 'name'],
};

function isFieldProvided(field: ImportField, table: SourceTable, { mapping, category }: RowOptions): boolean {
  switch (field) {
    case 'geometry':
      return Boolean(mapping.geometry ?? mapping.position ?? (mapping.lat && mapping.lon));
    case 'category':
      return Boolean(mapping.category ?? category) || hasOsmCategoryColumn(table.columns);
    case 'name':
      // An off-leash area needs no name, so a file of them may have no such column.
      return Boolean(mapping.name) || category === 'offleash' || hasOsmCategoryColumn(table.columns);
    default:
      return mapping[field] !== undefined;
  }
}

/** An export replaces a policy as a whole, so it needs all the policy columns or none. */
function getRequiredFields(kind: ImportKind, { mapping }: RowOptions): readonly ImportField[] {
  if (mapping.recordId === undefined) {
    return REQUIRED_FIELDS[kind];
  }
  return POLICY_FIELDS.some((field) => mapping[field] !== undefined) ? POLICY_FIELDS : [];
}

export function assertRequiredColumns(kind: ImportKind, table: SourceTable, options: RowOptions): void {
  const field = getRequiredFields(kind, options).find(
    (required) => !isFieldProvided(required, table, options),
  );
  if (field === undefined) {
    return;
  }
  if (!table.hasHeader && Object.keys(options.mapping).length === 0) {
    throw new ImportError('noHeader');
  }
  throw new ImportError(field === 'geometry' ? 'noGeometry' : 'missingColumn', { field });
}
