import { isDeepStrictEqual } from 'node:util';

import type { ContentKind } from '../../../domain/editor/contentKinds';
import type { EditorRefusalReason } from '../../../domain/editor/editorContracts';
import type { SaveTarget } from '../../../domain/editor/saveContentContract';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { type ContentFields, createContent, updateContent } from '../content/writeContent';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';

const CREATED_VERSION = 1;

/**
 * Writes `fields` unless the record has changed since `expectedVersion`, and returns its previous fields.
 * A repeated request finds nothing to change, and succeeds.
 */
export function writeVersionedContent(
  kind: ContentKind,
  { id, expectedVersion }: SaveTarget,
  fields: ContentFields,
): Promise<ContentFields | null> {
  const reference = firestore.collection(kind).doc(id);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      if (expectedVersion !== null) {
        throw createRefusal<EditorRefusalReason>('recordMissing', `${reference.path} does not exist`);
      }
      createContent(transaction, reference, fields);
      return null;
    }

    const stored = toPlainRecord(snapshot);
    const changes = Object.entries(fields).filter(([key, value]) => !isDeepStrictEqual(value, stored[key]));
    if (changes.length === 0) {
      return stored;
    }
    // Without `expectedVersion`, the record comes from an earlier attempt whose response was lost.
    if (stored.editVersion !== (expectedVersion ?? CREATED_VERSION)) {
      throw createRefusal<EditorRefusalReason>(
        'versionConflict',
        `expectedVersion is ${expectedVersion}, but ${reference.path} is at ${String(stored.editVersion)}`,
      );
    }
    updateContent(transaction, reference, Object.fromEntries(changes));
    return stored;
  });
}
