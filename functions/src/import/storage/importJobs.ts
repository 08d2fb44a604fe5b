import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { applyImportContract, type ImportPreview } from '../../../../domain/import/importContracts';
import { CONTENT_IMPORT_KINDS, type ContentImportKind } from '../../../../domain/import/importFields';
import { toPlainRecord } from '../../../../domain/records/toPlainRecord';
import { createRefusal } from '../../runtime/refusal';
import { type ImportRecord, importRecordSchema } from '../importRecord';
import { CONTENT_KINDS } from '../kinds/contentKinds';
import { writeSlice } from './importStore';
import type { ImportResult } from './planImport';

const JOB_LIFETIME_MS = 24 * 60 * 60 * 1000;

const sliceSchema = z.object({
  kind: z.enum(CONTENT_IMPORT_KINDS),
  recordsJson: z.string(),
  expiresAt: z.number(),
  result: applyImportContract.output.optional(),
});

function getSliceReference(firestore: Firestore, jobId: string, sliceIndex: number): DocumentReference {
  return firestore.doc(`importJobs/${jobId}/importSlices/${sliceIndex}`);
}

/** Storing the parsed slices means that the file is uploaded and parsed once, however many there are. */
export async function createJob(
  firestore: Firestore,
  kind: ContentImportKind,
  slices: ImportRecord[][],
): Promise<ImportPreview['job']> {
  const { id } = firestore.collection('importJobs').doc();
  const expiresAt = Timestamp.fromMillis(Date.now() + JOB_LIFETIME_MS);
  await Promise.all(
    slices.map((records, sliceIndex) =>
      getSliceReference(firestore, id, sliceIndex).create({
        kind,
        recordsJson: JSON.stringify(records),
        expiresAt,
      }),
    ),
  );
  return { id, sliceCount: slices.length };
}

export function applyJobSlice(
  firestore: Firestore,
  jobId: string,
  sliceIndex: number,
): Promise<ImportResult> {
  const reference = getSliceReference(firestore, jobId, sliceIndex);
  return firestore.runTransaction(async (transaction) => {
    const slice = sliceSchema.safeParse(toPlainRecord(await transaction.get(reference))).data;
    if (slice === undefined || slice.expiresAt <= Date.now()) {
      throw createRefusal('importExpired', `Slice ${sliceIndex} of job ${jobId} is missing or expired`);
    }
    if (slice.result !== undefined) {
      return slice.result;
    }
    const records = importRecordSchema.array().parse(JSON.parse(slice.recordsJson));
    const result = await writeSlice(firestore, transaction, CONTENT_KINDS[slice.kind], records);
    transaction.update(reference, { result, recordsJson: '[]' });
    return result;
  });
}
