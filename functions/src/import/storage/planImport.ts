import type { ImportCounts } from '../../../../domain/import/importContracts';
import type { ImportProblem } from '../../../../domain/import/importProblem';
import { collectRefusal } from '../importError';
import type { ImportRecord } from '../importRecord';
import type { ContentKind } from '../kinds/contentKind';
import { type MergeResult, mergeRecord } from './mergeRecord';
import type { StoredRecord } from './storedRecords';

const MAX_SLICE_RECORD_COUNT = 200;

/** A slice is stored in one document, which holds 1 MiB at most. */
const MAX_SLICE_BYTES = 800_000;

export interface ImportResult {
  counts: ImportCounts;
  refusals: ImportProblem[];
}

export interface ImportPlan extends ImportResult {
  writes: (Exclude<MergeResult, { status: 'unchanged' }> & { record: ImportRecord })[];
}

/** Decides what to write for `records`, whose ids are already matched. It writes nothing. */
export function planImport(
  records: ImportRecord[],
  storedRecords: Map<string, StoredRecord>,
  kind: ContentKind,
  parserRefusals: ImportProblem[] = [],
): ImportPlan {
  const refusals = [...parserRefusals];
  const results = records.flatMap((record) =>
    collectRefusal(refusals, record.row, () => [
      { ...mergeRecord(record, storedRecords.get(record.id), kind), record },
    ]),
  );
  const counts = { new: 0, changed: 0, unchanged: 0, refused: refusals.length };
  for (const { status } of results) {
    counts[status] += 1;
  }
  return {
    counts,
    refusals: refusals.sort((left, right) => (left.row ?? 0) - (right.row ?? 0)),
    writes: results.filter((result) => result.status !== 'unchanged'),
  };
}

/** Splits the records to write into slices that each fit in one transaction and in one document. */
export function splitIntoSlices({ writes }: ImportPlan): ImportRecord[][] {
  const slices: ImportRecord[][] = [];
  let sliceBytes = 0;
  for (const { record } of writes) {
    const recordBytes = Buffer.byteLength(JSON.stringify(record));
    const slice = slices.at(-1);
    if (slice && slice.length < MAX_SLICE_RECORD_COUNT && sliceBytes + recordBytes <= MAX_SLICE_BYTES) {
      slice.push(record);
      sliceBytes += recordBytes;
    } else {
      slices.push([record]);
      sliceBytes = recordBytes;
    }
  }
  return slices;
}
