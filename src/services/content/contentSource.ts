import type { QueryConstraint } from 'firebase/firestore/lite';
import type { z } from 'zod';

import type { ContentMetadata } from '@domain/records/fields';

/** A Firestore collection that the phone keeps a copy of. */
export interface ContentSource<Content extends ContentMetadata> {
  collectionName: string;
  schema: z.ZodType<Content>;
  /** The constraints of each query of the first load. Later loads fetch changes only. */
  getInitialQueries(): QueryConstraint[][];
}

export interface ContentSnapshot<Content> {
  records: Content[];
  /** The server's `updatedAt` up to which `records` is complete. Null until a first load succeeds. */
  cursor: { seconds: number; nanoseconds: number } | null;
}
