import { listReportsContract } from '../../../domain/editor/editorContracts';
import { storedReportSchema } from '../../../domain/editor/inboxReport';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { readSubjectSummary } from './readSubjectSummary';

const MAX_LISTED_REPORT_COUNT = 30;

export const listReports = defineCallable({
  contract: listReportsContract,
  authorize: requireEditorId,
  handle: async () => {
    const collection = firestore.collection('reports');
    const [{ docs }, countSnapshot] = await Promise.all([
      collection.orderBy('createdAt').limit(MAX_LISTED_REPORT_COUNT).get(),
      collection.count().get(),
    ]);
    const reports = await Promise.all(
      parseDocuments(storedReportSchema, docs).map(async (report) => ({
        ...report,
        subject: await readSubjectSummary(report),
      })),
    );
    return { reports, totalCount: countSnapshot.data().count };
  },
});
