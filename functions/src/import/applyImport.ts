import { applyImportContract } from '../../../domain/import/importContracts';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { applyJobSlice } from './storage/importJobs';

export const applyImport = defineCallable({
  contract: applyImportContract,
  authorize: requireEditorId,
  options: { memory: '512MiB' },
  handle: async ({ jobId, sliceIndex }) => {
    return applyJobSlice(firestore, jobId, sliceIndex);
  },
});
