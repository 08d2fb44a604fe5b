import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ContentImportKind } from '../../domain/import/importFields';
import { streetEntrySchema } from '../../domain/search/street';
import { CONTENT_KINDS } from '../../functions/src/import/kinds/contentKinds';
import { parseContentFile } from '../../functions/src/import/parseContentFile';
import type { ParsedFile } from '../../functions/src/import/parseFile';
import { parseStreetFile } from '../../functions/src/import/parseStreetFile';
import type { ImportArguments } from './parseArguments';
import { formatCounts, publishRecords } from './publishRecords';

const STREETS_PATH = path.join(__dirname, '../../functions/data/streets.json');

export interface ImportReport extends ParsedFile<object> {
  /** Null when nothing was written. */
  writeSummary: string | null;
}

function printProgress(writtenCount: number, totalCount: number): void {
  console.log(`Wrote ${writtenCount} of ${totalCount}`);
}

export async function importContent(
  bytes: Buffer,
  kind: ContentImportKind,
  { options, isDryRun, isJson, projectId }: ImportArguments,
): Promise<ImportReport> {
  const file = await parseContentFile(bytes, kind, options);
  const report = {
    ...file,
    records: file.records.map(({ id, fields }) => ({ id, ...fields })),
    writeSummary: null,
  };
  if (isDryRun || file.records.length === 0) {
    return report;
  }
  const { counts, refusals } = await publishRecords(
    projectId,
    CONTENT_KINDS[kind],
    file,
    isJson ? undefined : printProgress,
  );
  return { ...report, refusals, writeSummary: formatCounts(counts) };
}

/** Replaces the bundled streets, and keeps the districts and communes. */
export async function importStreets(
  bytes: Buffer,
  { options, isDryRun }: Pick<ImportArguments, 'options' | 'isDryRun'>,
  streetsPath = STREETS_PATH,
): Promise<ImportReport> {
  const currentEntries = streetEntrySchema.array().parse(JSON.parse(await readFile(streetsPath, 'utf8')));
  const localities = currentEntries.filter(({ kind }) => kind !== 'street');
  const file = await parseStreetFile(bytes, localities, options);
  if (isDryRun || file.records.length === 0) {
    return { ...file, writeSummary: null };
  }
  const streets = [...file.records].sort((left, right) => left.label.localeCompare(right.label, 'fr'));
  const lines = [...localities, ...streets].map((entry) => JSON.stringify(entry));
  await writeFile(`${streetsPath}.tmp`, `[\n${lines.join(',\n')}\n]\n`);
  await rename(`${streetsPath}.tmp`, streetsPath);
  return {
    ...file,
    writeSummary: `Wrote ${streets.length} streets to ${streetsPath}, ${file.refusals.length} refused. Deploy the functions to publish them.`,
  };
}
