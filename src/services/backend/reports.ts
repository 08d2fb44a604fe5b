import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import { getReportId, type ReportFields } from '@domain/reports/report';

import { withTimeout } from '../withTimeout';
import type { Backend } from './backend';

/** Replaces the reporter's open report on the same subject for the same reason, if there is one. */
export function sendReport(backend: Backend, reporterId: string, report: ReportFields): Promise<void> {
  const reference = doc(backend.firestore, 'reports', getReportId(reporterId, report));
  return withTimeout(setDoc(reference, { ...report, reporterId, createdAt: serverTimestamp() }));
}
