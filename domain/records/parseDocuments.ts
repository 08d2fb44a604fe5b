import { z } from 'zod';

import { type DocumentSnapshotLike, toPlainRecord } from './toPlainRecord';

/** Skips and logs each document that fails `schema`, so that one invalid record hides no other. */
export function parseDocuments<Output>(
  schema: z.ZodType<Output>,
  snapshots: readonly DocumentSnapshotLike[],
): Output[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(toPlainRecord(snapshot));
    if (!result.success) {
      console.warn(`Skipped invalid document ${snapshot.id}: ${z.prettifyError(result.error)}`);
      return [];
    }
    return [result.data];
  });
}
