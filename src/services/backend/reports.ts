import type { ReportFields } from '@domain/reports/report';
import { submitReportContract } from '@domain/reports/submitReportContract';

import type { Backend } from './backend';
import { callFunction } from './callFunction';

export async function sendReport(backend: Backend, reporterId: string, report: ReportFields): Promise<void> {
  await callFunction(backend, submitReportContract, { ...report, reporterId });
}
