import { z } from 'zod';

import { documentIdSchema } from '../records/fields';
import { EDITABLE_FIELD_SCHEMAS } from './editableFields';

const saveTargetSchema = z.object({
  /** The client chooses the id of a new record, so that a retry cannot create a second one. */
  id: documentIdSchema,
  /** The `editVersion` that the editor opened. Null for a new record. */
  expectedVersion: z.number().int().min(0).nullable(),
});

export const saveContentContract = {
  name: 'saveContent',
  input: z.discriminatedUnion('kind', [
    saveTargetSchema.extend({ kind: z.literal('places'), fields: EDITABLE_FIELD_SCHEMAS.places }),
    saveTargetSchema.extend({ kind: z.literal('redZones'), fields: EDITABLE_FIELD_SCHEMAS.redZones }),
    saveTargetSchema.extend({ kind: z.literal('promotions'), fields: EDITABLE_FIELD_SCHEMAS.promotions }),
    saveTargetSchema.extend({ kind: z.literal('events'), fields: EDITABLE_FIELD_SCHEMAS.events }),
    saveTargetSchema.extend({ kind: z.literal('infoArticles'), fields: EDITABLE_FIELD_SCHEMAS.infoArticles }),
  ]),
  output: z.object({}),
};

export type SaveTarget = z.infer<typeof saveTargetSchema>;
