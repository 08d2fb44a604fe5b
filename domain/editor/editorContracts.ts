import { z } from 'zod';

import { infoArticleFieldsSchema } from '../articles/infoArticle';
import { bodyFormatSchema } from './contentKinds';
import { inboxReportSchema } from './inboxReport';

export type EditorRefusalReason = 'versionConflict' | 'recordMissing' | 'invalidBody' | 'reportChanged';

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
