import { z } from 'zod';

import { infoArticleFieldsSchema } from '../articles/infoArticle';
import { documentIdSchema } from '../records/fields';
import { bodyFormatSchema, EDITABLE_FIELD_SCHEMAS } from './contentKinds';
import { inboxReportSchema } from './inboxReport';

export type EditorRefusalReason = 'versionConflict' | 'recordMissing' | 'invalidBody' | 'reportChanged';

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

export const convertArticleBodyContract = {
  name: 'convertArticleBody',
  input: z.object({ body: infoArticleFieldsSchema.shape.body, targetFormat: bodyFormatSchema }),
  output: z.object({ body: z.string() }),
};

export const listReportsContract = {
  name: 'listReports',
  input: z.object({}),
  /** `reports` holds the oldest ones only when `totalCount` is greater than its length. */
  output: z.object({ reports: z.array(inboxReportSchema), totalCount: z.number().int() }),
};

export const closeReportContract = {
  name: 'closeReport',
  /** A reporter can replace an open report, so `createdAt` identifies the one that the editor read. */
  input: inboxReportSchema.pick({ id: true, createdAt: true }).extend({ shouldApplyAction: z.boolean() }),
  output: z.object({}),
};
