import { type DocumentReference, getDoc, getDocs, type Query } from 'firebase/firestore/lite';
import type { z } from 'zod';

import { parseDocuments } from '@domain/records/parseDocuments';
import { toPlainRecord } from '@domain/records/toPlainRecord';

import { withTimeout } from '../withTimeout';

export async function fetchRecords<Output>(query: Query, schema: z.ZodType<Output>): Promise<Output[]> {
  const { docs } = await withTimeout(getDocs(query));
  return parseDocuments(schema, docs);
}

/** Returns null when the document does not exist. */
export async function fetchRecord<Output>(
  reference: DocumentReference,
  schema: z.ZodType<Output>,
): Promise<Output | null> {
  const snapshot = await withTimeout(getDoc(reference));
  return snapshot.exists() ? schema.parse(toPlainRecord(snapshot)) : null;
}
