import { createHash } from 'node:crypto';

import type { ImportOptions } from '../../../domain/import/importContracts';
import type { ContentImportKind } from '../../../domain/import/importFields';
import { placeFieldsSchema } from '../../../domain/places/place';
import { documentIdSchema } from '../../../domain/records/fields';
import { normalizeText } from '../../../domain/search/normalizeText';
import type { ContentFields } from '../content/writeContent';
import { type MappedRow, readLine, readValue } from './columns/mappedRow';
import { collectRefusal, ImportError } from './importError';
import type { ImportRecord } from './importRecord';
import { type ContentKind, type RecordSummary, toImportError } from './kinds/contentKind';
import { CONTENT_KINDS } from './kinds/contentKinds';
import { type ParsedFile, parseFile } from './parseFile';
import { ROW_PARSERS } from './rows/rowParsers';
import { parseNumber } from './values/scalarValues';

const OSM_ID = /^(node|way|relation)\/\d{1,15}(#\d+)?$/;
const MAX_SOURCE_ID_LENGTH = 200;

const placeUpdateSchema = placeFieldsSchema.partial();

function omitUndefined(fields: ContentFields): ContentFields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Only an OpenStreetMap id is unique across files. Any other record's id is derived from its content. */
function createRecordId(sourceId: string | null, { label, detail, qualifier, area }: RecordSummary): string {
  if (sourceId !== null && OSM_ID.test(sourceId)) {
    return `osm-${sourceId.replace(/[/#]/g, '-')}`;
  }
  const key = JSON.stringify([normalizeText(label), normalizeText(detail), area?.center ?? qualifier]);
  return createHash('sha256').update(key).digest('hex').slice(0, 20);
}

function toSourceRecord(
  row: MappedRow,
  kind: ContentKind,
  fields: ContentFields,
  partIndex: number,
): ImportRecord {
  const summary = kind.validateFields(fields);
  const rowId = readLine(row, 'sourceId')?.slice(0, MAX_SOURCE_ID_LENGTH);
  const sourceId = rowId ? rowId + (partIndex === 0 ? '' : `#${partIndex + 1}`) : null;
  return { origin: 'source', row: row.number, id: createRecordId(sourceId, summary), sourceId, fields };
}

function toExportRecord(row: MappedRow, id: string, fields: ContentFields): ImportRecord {
  if (!documentIdSchema.safeParse(id).success) {
    throw new ImportError('unknownRecord', { field: 'recordId', value: id });
  }
  const { error } = placeUpdateSchema.safeParse(fields);
  if (error !== undefined) {
    throw toImportError(error.issues[0], fields);
  }
  const version = readValue(row, 'recordVersion', parseNumber) ?? null;
  return { origin: 'export', row: row.number, id, version, fields };
}

export function parseContentFile(
  bytes: Buffer,
  kindName: ContentImportKind,
  options: ImportOptions = {},
): Promise<ParsedFile<ImportRecord>> {
  const kind = CONTENT_KINDS[kindName];
  const firstRowsById = new Map<string, number>();

  function toUniqueRecord(row: MappedRow, fields: ContentFields, partIndex: number): ImportRecord {
    const recordId = readLine(row, 'recordId');
    const record = recordId
      ? toExportRecord(row, recordId, fields)
      : toSourceRecord(row, kind, fields, partIndex);
    const firstRow = firstRowsById.get(record.id);
    if (firstRow !== undefined) {
      throw new ImportError('duplicateRow', { value: String(firstRow) });
    }
    firstRowsById.set(record.id, row.number);
    return record;
  }

  return parseFile(bytes, kindName, options, (row, refusals) =>
    ROW_PARSERS[kindName](row).flatMap((readFields, partIndex) =>
      collectRefusal(refusals, row.number, () => [
        toUniqueRecord(row, omitUndefined(readFields()), partIndex),
      ]),
    ),
  );
}
