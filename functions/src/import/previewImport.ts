import { previewImportContract } from '../../../domain/import/importContracts';
import { requireEditorId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { previewFile } from './storage/previewFile';

export const previewImport = defineCallable({
  contract: previewImportContract,
  authorize: requireEditorId,
  options: { memory: '1GiB', timeoutSeconds: 120, concurrency: 1 },
  handle: async ({ kind, fileBase64, ...options }) => {
    return previewFile(firestore, Buffer.from(fileBase64, 'base64'), kind, options);
  },
});
