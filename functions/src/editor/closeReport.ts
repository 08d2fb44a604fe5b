import { getDogIds } from '../../../domain/dogs/dog';
import { closeReportContract, type EditorRefusalReason } from '../../../domain/editor/editorContracts';
import {
  getReportAction,
  type ReportAction,
  type StoredReport,
  storedReportSchema,
} from '../../../domain/editor/inboxReport';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { type ContentFields, updateContent } from '../content/writeContent';
import { hideDog } from '../dogs/hideDog';
import { hideRating } from '../ratings/hideRating';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';

function updatePlace(placeId: string, fields: ContentFields): Promise<void> {
  const reference = firestore.collection('places').doc(placeId);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      updateContent(transaction, reference, fields);
    }
  });
}

const ACTION_HANDLERS: Record<ReportAction, (report: StoredReport) => Promise<unknown>> = {
  applyPolicy: ({ subjectId, proposedPolicy }) => updatePlace(subjectId, { policy: proposedPolicy }),
  unpublishPlace: ({ subjectId }) => updatePlace(subjectId, { active: false }),
  hideReview: ({ subjectId }) => hideRating(subjectId),
  hideDog: ({ subjectId }) => hideDog(subjectId),
  hideUserDogs: ({ subjectId }) => Promise.all(getDogIds(subjectId).map(hideDog)),
};

/** Deletes the report last, so that it stays open for a retry when its action fails. */
export const closeReport = defineCallable({
  contract: closeReportContract,
  authorize: requireEditorId,
  handle: async ({ id, createdAt, shouldApplyAction }) => {
    const snapshot = await firestore.collection('reports').doc(id).get();
    const report = snapshot.exists ? storedReportSchema.parse(toPlainRecord(snapshot)) : null;
    if (report?.createdAt !== createdAt) {
      throw createRefusal<EditorRefusalReason>('reportChanged', `No report ${id} has createdAt ${createdAt}`);
    }
    const action = getReportAction(report);
    if (shouldApplyAction && action !== null) {
      await ACTION_HANDLERS[action](report);
    }
    await snapshot.ref.delete();
    return {};
  },
});
