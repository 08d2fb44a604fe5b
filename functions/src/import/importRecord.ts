import { z } from 'zod';

import { documentIdSchema } from '../../../domain/records/fields';

const commonShape = {
  row: z.number(),
  id: documentIdSchema,
  /** Only the fields for which the file has a column. */
  fields: z.record(z.string(), z.unknown()),
};

/** A parsed record: from a publisher's file, or from an edited export, which names a stored place. */
export const importRecordSchema = z.discriminatedUnion('origin', [
  z.object({ origin: z.literal('source'), ...commonShape, sourceId: z.string().nullable() }),
  z.object({ origin: z.literal('export'), ...commonShape, version: z.number().nullable() }),
]);

export type ImportRecord = z.infer<typeof importRecordSchema>;
