import { z } from 'zod';

import { IMPORT_FIELDS } from './importFields';

export const importFieldSchema = z.enum([...new Set(Object.values(IMPORT_FIELDS).flat())]);

/** These causes reject the whole file. */
const FILE_CAUSES = [
  'fileTooLarge',
  'tooManyRows',
  'emptyFile',
  'unreadableFile',
  'incompleteFile',
  'unclosedQuote',
  'noHeader',
  'unknownColumn',
  'missingColumn',
  'noGeometry',
  'monthFirstDates',
] as const;

/** These causes refuse one row. `unknownProjection` also rejects a file that declares one. */
const ROW_CAUSES = [
  'extraCells',
  'missingValue',
  'invalidValue',
  'tooLong',
  'invalidDate',
  'endBeforeStart',
  'unknownCategory',
  'missingCoordinates',
  'swappedCoordinates',
  'outOfBounds',
  'unknownProjection',
  'invalidGeometry',
  'notPolygon',
  'selfCrossing',
  'dogsForbidden',
  'dogsAllowed',
  'invalidPolicy',
  'duplicateRow',
  'unknownRecord',
  'staleRecord',
] as const;

/** These causes leave one value out of a row that is imported. */
const WARNING_CAUSES = ['untranslatableHours'] as const;

export const importProblemSchema = z.object({
  cause: z.enum([...FILE_CAUSES, ...ROW_CAUSES, ...WARNING_CAUSES]),
  /** The row as a spreadsheet numbers it, or the 1-based position of a JSON feature. */
  row: z.number().int().nullable(),
  field: importFieldSchema.nullable(),
  /** The rejected text, truncated. For `duplicateRow`, the number of the first row. */
  value: z.string().nullable(),
  /** For a warning, the name under which the editor finds the record to complete. */
  recordName: z.string().nullish(),
});

export type ImportProblem = z.infer<typeof importProblemSchema>;
export type ImportCause = ImportProblem['cause'];
