/** The part of a document snapshot that the client and Admin SDKs have in common. */
export interface DocumentSnapshotLike {
  id: string;
  data(): Record<string, unknown> | undefined;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Returns the document's fields and id, with top-level Timestamps converted to epoch milliseconds. */
export function toPlainRecord(snapshot: DocumentSnapshotLike): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(snapshot.data() ?? {})) {
    record[key] = isTimestamp(value) ? Math.floor(value.toMillis()) : value;
  }
  record.id = snapshot.id;
  return record;
}
