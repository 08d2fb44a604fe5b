import { z } from 'zod';

import { reportFieldsSchema } from '@domain/reports/report';

import { translate } from '@/locales/translate';
import { sendReport } from '@/services/backend/reports';

import type { SyncActionDefinition } from './definition';

const payloadSchema = z.object({ subjectName: z.string(), report: reportFieldsSchema });

export const sendReportAction: SyncActionDefinition<z.infer<typeof payloadSchema>> = {
  schema: payloadSchema,
  getLabel: ({ subjectName }) => translate('reports.actionLabel', { name: subjectName }),
  send: (backend, userId, { report }) => sendReport(backend, userId, report),
};
