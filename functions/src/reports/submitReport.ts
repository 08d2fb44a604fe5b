import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getReportId } from '../../../domain/reports/report';
import { submitReportContract } from '../../../domain/reports/submitReportContract';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { consumeRateLimit, type RateLimit } from '../runtime/rateLimit';

const RATE_LIMIT: RateLimit = { name: 'submitReport', maxCount: 30, windowMs: 24 * 60 * 60 * 1000 };

/** Replaces the reporter's open report on the same subject for the same reason. A replay is not counted. */
export const submitReport = defineCallable({
  contract: submitReportContract,
  authorize: requireUserId,
  handle: async (report, userId) => {
    if (report.reporterId !== userId) {
      throw new HttpsError(
        'permission-denied',
        `reporterId must be ${userId}, received ${report.reporterId}`,
      );
    }
    const reference = firestore.collection('reports').doc(getReportId(userId, report));
    const openReport = await reference.get();
    const isReplay = Object.entries(report).every(([key, value]) =>
      isDeepStrictEqual(openReport.get(key), value),
    );
    if (!isReplay) {
      await consumeRateLimit(RATE_LIMIT, userId);
      await reference.set({ ...report, createdAt: FieldValue.serverTimestamp() });
    }
    return {};
  },
});
