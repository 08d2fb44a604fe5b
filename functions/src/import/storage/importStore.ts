import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createContent, updateContent } from '../../content/writeContent';
import type { ImportRecord } from '../importRecord';
import type { ContentKind } from '../kinds/contentKind';
import type { ParsedFile } from '../parseFile';
import { matchRecords } from './matchRecords';
import { type ImportPlan, type ImportResult, planImport } from './planImport';
import {
  getBaselineCollection,
  readStoredRecords,
  type StoredRecord,
  toStoredRecords,
} from './storedRecords';

/** Reads the kind's collection once, and compares the parsed records with it. */
export async function compareWithStore(
  firestore: Firestore,
  kind: ContentKind,
  { records, refusals }: Pick<ParsedFile<ImportRecord>, 'records' | 'refusals'>,
): Promise<ImportPlan> {
  const storedRecords =
    records.length === 0 ? new Map<string, StoredRecord>() : await readStoredRecords(firestore, kind);
  return planImport(matchRecords(records, storedRecords, kind), storedRecords, kind, refusals);
}

/** Merges again inside the transaction, so that a correction made since the preview is kept. */
export async function writeSlice(
  firestore: Firestore,
  transaction: Transaction,
  kind: ContentKind,
  records: ImportRecord[],
): Promise<ImportResult> {
  const collection = firestore.collection(kind.collectionName);
  const baselineCollection = getBaselineCollection(firestore, kind);
  const snapshots = await transaction.getAll(
    ...records.map(({ id }) => collection.doc(id)),
    ...records.map(({ id }) => baselineCollection.doc(id)),
  );
  const storedRecords = toStoredRecords(snapshots.slice(0, records.length), snapshots.slice(records.length));
  const { counts, refusals, writes } = planImport(records, storedRecords, kind);
  for (const { record, status, changes, baseline } of writes) {
    const writeContent = status === 'new' ? createContent : updateContent;
    writeContent(transaction, collection.doc(record.id), changes);
    transaction.set(baselineCollection.doc(record.id), baseline);
  }
  return { counts, refusals };
}
