import { getFirestore } from 'firebase-admin/firestore';

import { addCounts } from '../../domain/import/addCounts';
import type { ImportCounts } from '../../domain/import/importContracts';
import type { ImportRecord } from '../../functions/src/import/importRecord';
import type { ContentKind } from '../../functions/src/import/kinds/contentKind';
import type { ParsedFile } from '../../functions/src/import/parseFile';
import { compareWithStore, writeSlice } from '../../functions/src/import/storage/importStore';
import { type ImportResult, splitIntoSlices } from '../../functions/src/import/storage/planImport';
import { connectToProject } from '../connectToProject';

export function formatCounts(counts: ImportCounts): string {
  return `${counts.new} new, ${counts.changed} changed, ${counts.unchanged} unchanged, ${counts.refused} refused.`;
}

/** Writes one slice at a time. After an interruption, a second run finds the written slices unchanged. */
export async function publishRecords(
  projectId: string | undefined,
  kind: ContentKind,
  file: Pick<ParsedFile<ImportRecord>, 'records' | 'refusals'>,
  onProgress?: (writtenCount: number, totalCount: number) => void,
): Promise<ImportResult> {
  const firestore = getFirestore(await connectToProject(projectId));
  const plan = await compareWithStore(firestore, kind, file);
  let counts = { ...plan.counts, new: 0, changed: 0 };
  const refusals = [...plan.refusals];
  let writtenCount = 0;
  for (const slice of splitIntoSlices(plan)) {
    const result = await firestore.runTransaction((transaction) =>
      writeSlice(firestore, transaction, kind, slice),
    );
    counts = addCounts(counts, result.counts);
    refusals.push(...result.refusals);
    writtenCount += slice.length;
    onProgress?.(writtenCount, plan.writes.length);
  }
  return { counts, refusals };
}
