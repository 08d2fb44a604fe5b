import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { MAX_IMPORT_BYTES } from '../domain/import/importContracts';
import type { ImportProblem } from '../domain/import/importProblem';
import { describeProblem } from './import/describeProblem';
import { importContent, type ImportReport, importStreets } from './import/importers';
import { parseArguments } from './import/parseArguments';
import { runScript } from './runScript';

function formatProblem(problem: ImportProblem): string {
  return `${problem.row === null ? 'File' : `Row ${problem.row}`}: ${describeProblem(problem)}`;
}

function printJson({ records, fileProblem, refusals }: ImportReport): void {
  const problems = fileProblem === null ? refusals : [fileProblem];
  const errors = problems.map((problem) => ({ row: problem.row, message: describeProblem(problem) }));
  console.log(JSON.stringify({ records, errors }));
}

function printText({ records, fileProblem, refusals, columns, mapping, writeSummary }: ImportReport): void {
  if (fileProblem !== null) {
    const columnLines = columns.map(
      ({ name, example }) => `  ${JSON.stringify(name)}: ${JSON.stringify(example)}`,
    );
    console.error([formatProblem(fileProblem), ...columnLines].join('\n'));
    return;
  }
  const assignments = Object.entries(mapping).map(([field, column]) => `${field}=${JSON.stringify(column)}`);
  const summary = writeSummary ?? `${records.length} valid, ${refusals.length} refused. Nothing was written.`;
  console.log([`Columns: ${assignments.join(', ')}`, ...refusals.map(formatProblem), summary].join('\n'));
}

runScript(async () => {
  const args = parseArguments(process.argv.slice(2));
  // `end` is inclusive: the one byte over the limit is all that the parser needs to refuse a larger file.
  const bytes = await buffer(createReadStream(args.filePath, { end: MAX_IMPORT_BYTES }));
  const report =
    args.kind === 'streets' ? await importStreets(bytes, args) : await importContent(bytes, args.kind, args);
  const printReport = args.isJson ? printJson : printText;
  for (const warning of report.warnings) {
    console.warn(`Warning: ${formatProblem(warning)}`);
  }
  printReport(report);
  process.exitCode = report.records.length === 0 ? 1 : 0;
});
