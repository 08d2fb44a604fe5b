import type { Firestore } from 'firebase-admin/firestore';

import type { ImportOptions, ImportPreview } from '../../../../domain/import/importContracts';
import type { ContentImportKind } from '../../../../domain/import/importFields';
import { CONTENT_KINDS } from '../kinds/contentKinds';
import { parseContentFile } from '../parseContentFile';
import { createJob } from './importJobs';
import { compareWithStore } from './importStore';
import { splitIntoSlices } from './planImport';

const SAMPLE_SIZE = 10;

export async function previewFile(
  firestore: Firestore,
  bytes: Buffer,
  kind: ContentImportKind,
  options: ImportOptions,
): Promise<ImportPreview> {
  const file = await parseContentFile(bytes, kind, options);
  const plan = await compareWithStore(firestore, CONTENT_KINDS[kind], file);
  return {
    fileProblem: file.fileProblem,
    columns: file.columns,
    mapping: file.mapping,
    counts: plan.counts,
    refusals: plan.refusals,
    warnings: file.warnings,
    sample: plan.writes.slice(0, SAMPLE_SIZE).map(({ record, status, summary }) => ({
      row: record.row,
      status,
      label: summary.label,
      detail: summary.detail,
    })),
    job: plan.writes.length === 0 ? null : await createJob(firestore, kind, splitIntoSlices(plan)),
  };
}
