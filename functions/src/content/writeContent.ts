import { type DocumentReference, FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

/** A record's editable fields, with instants in epoch milliseconds. Never the id, counters or version. */
export type ContentFields = Record<string, unknown>;

function toDocumentData(fields: ContentFields): ContentFields {
  const entries = Object.entries(fields).map(([key, value]): [string, unknown] => [
    key,
    key.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  ]);
  return { ...Object.fromEntries(entries), updatedAt: FieldValue.serverTimestamp() };
}

/** Creates a published record at `editVersion` 1. A place starts with no rating. */
export function createContent(
  transaction: Transaction,
  reference: DocumentReference,
  fields: ContentFields,
): void {
  const counters = reference.parent.id === 'places' ? { ratingSum: 0, ratingCount: 0 } : {};
  transaction.create(reference, { active: true, ...toDocumentData(fields), ...counters, editVersion: 1 });
}

/** Replaces the given fields only, which may include `active`, and increments `editVersion`. */
export function updateContent(
  transaction: Transaction,
  reference: DocumentReference,
  fields: ContentFields,
): void {
  transaction.update(reference, { ...toDocumentData(fields), editVersion: FieldValue.increment(1) });
}
