import { isDeepStrictEqual } from 'node:util';

import type { ContentFields } from '../../content/writeContent';
import { ImportError } from '../importError';
import type { ImportRecord } from '../importRecord';
import type { ContentKind, RecordSummary } from '../kinds/contentKind';
import type { Baseline, StoredRecord } from './storedRecords';

/** The parser rounds coordinates to six decimals, and the editor's map does not. */
const NUMBER_TOLERANCE = 1e-6;

export type MergeResult =
  | { status: 'unchanged' }
  | { status: 'new' | 'changed'; changes: ContentFields; baseline: Baseline; summary: RecordSummary };

type RecordFrom<Origin> = Extract<ImportRecord, { origin: Origin }>;

/** Ignores the differences that a passage through a file makes by itself. */
function isSameValue(left: unknown, right: unknown): boolean {
  if (typeof left === 'number' && typeof right === 'number') {
    return Math.abs(left - right) < NUMBER_TOLERANCE;
  }
  if (typeof left === 'string' && typeof right === 'string') {
    return left.replace(/[^\S\n]+/g, ' ').normalize() === right.replace(/[^\S\n]+/g, ' ').normalize();
  }
  return isDeepStrictEqual(left, right);
}

function filterFields(fields: ContentFields, predicate: (key: string) => boolean): ContentFields {
  return Object.fromEntries(Object.entries(fields).filter(([key]) => predicate(key)));
}

/** A field that differs from its last imported value is an editor's correction, and is kept. */
function mergeSource(
  { fields, sourceId }: RecordFrom<'source'>,
  differences: ContentFields,
  stored: StoredRecord,
  kind: ContentKind,
): [ContentFields, Baseline] {
  const lastFields = { ...kind.defaults, ...stored.baseline.source?.fields };
  return [
    filterFields(differences, (key) => isSameValue(stored.fields[key], lastFields[key])),
    { ...stored.baseline, source: { sourceId, fields: { ...stored.baseline.source?.fields, ...fields } } },
  ];
}

/** The cells of an export are corrections themselves, but they must not undo a change made since. */
function mergeExport(
  { id, fields, version }: RecordFrom<'export'>,
  differences: ContentFields,
  stored: StoredRecord,
): [ContentFields, Baseline] {
  const baseline = { ...stored.baseline, export: { version, fields } };
  const lastImport = stored.baseline.export;
  if (lastImport?.version === version) {
    const lastFields = lastImport.fields;
    const changes = filterFields(differences, (key) => !isSameValue(fields[key], lastFields[key]));
    const overwritesEdit = Object.keys(changes).some(
      (key) => key in lastFields && !isSameValue(stored.fields[key], lastFields[key]),
    );
    if (version !== null && overwritesEdit) {
      throw new ImportError('staleRecord', { field: 'recordId', value: id });
    }
    return [changes, baseline];
  }
  if (version !== null && version !== stored.fields.editVersion && Object.keys(differences).length > 0) {
    throw new ImportError('staleRecord', { field: 'recordId', value: id });
  }
  return [differences, baseline];
}

export function mergeRecord(
  record: ImportRecord,
  stored: StoredRecord | undefined,
  kind: ContentKind,
): MergeResult {
  const { fields } = record;
  if (stored === undefined) {
    if (record.origin === 'export') {
      throw new ImportError('unknownRecord', { field: 'recordId', value: record.id });
    }
    return {
      status: 'new',
      changes: { ...kind.defaults, ...fields },
      baseline: { source: { sourceId: record.sourceId, fields } },
      summary: kind.validateFields(fields),
    };
  }
  const differences = filterFields(fields, (key) => !isSameValue(fields[key], stored.fields[key]));
  const [changes, baseline] =
    record.origin === 'source'
      ? mergeSource(record, differences, stored, kind)
      : mergeExport(record, differences, stored);
  if (Object.keys(changes).length === 0) {
    return { status: 'unchanged' };
  }
  return {
    status: 'changed',
    changes,
    baseline,
    summary: kind.validateFields({ ...stored.fields, ...changes }),
  };
}
