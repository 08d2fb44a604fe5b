import { z } from 'zod';

import type { ContentKind } from '@domain/editor/contentKinds';
import { addCounts } from '@domain/import/addCounts';
import { applyImportContract, type ImportPreview } from '@domain/import/importContracts';
import { CONTENT_IMPORT_KINDS, type ContentImportKind } from '@domain/import/importFields';
import { importProblemSchema } from '@domain/import/importProblem';

import { defineStoredValue, type StoredValue } from '@/services/storage/storedValue';

export const CONTENT_KINDS_BY_IMPORT_KIND: Record<ContentImportKind, ContentKind> = {
  places: 'places',
  'red-zones': 'redZones',
  events: 'events',
  promotions: 'promotions',
  articles: 'infoArticles',
};

const importJobSchema = applyImportContract.output.extend({
  id: z.string(),
  kind: z.enum(CONTENT_IMPORT_KINDS),
  fileName: z.string(),
  sliceCount: z.number(),
  appliedSliceCount: z.number(),
  warnings: z.array(importProblemSchema).default([]),
});

/** A confirmed import. `counts` and `refusals` cover the applied slices, and the rows that are in no slice. */
export type ImportJob = z.infer<typeof importJobSchema>;

export function getStoredJob(userId: string | undefined): StoredValue<ImportJob> {
  return defineStoredValue(`importJob/${userId}`, 1, importJobSchema);
}

/** Returns null when the preview has nothing to write. */
export function createJob(
  kind: ContentImportKind,
  fileName: string,
  { job, counts, refusals, warnings }: ImportPreview,
): ImportJob | null {
  return (
    job && {
      ...job,
      kind,
      fileName,
      appliedSliceCount: 0,
      counts: { ...counts, new: 0, changed: 0 },
      refusals,
      warnings,
    }
  );
}

export function isJobComplete(job: ImportJob): boolean {
  return job.appliedSliceCount === job.sliceCount;
}

export function addSliceResult(
  job: ImportJob,
  { counts, refusals }: z.infer<typeof applyImportContract.output>,
): ImportJob {
  return {
    ...job,
    appliedSliceCount: job.appliedSliceCount + 1,
    counts: addCounts(job.counts, counts),
    refusals: [...job.refusals, ...refusals],
  };
}
