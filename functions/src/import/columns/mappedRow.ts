import type { ImportField } from '../../../../domain/import/importFields';
import type { ImportCause, ImportProblem } from '../../../../domain/import/importProblem';
import type { Bounds } from '../../../../domain/geo/coordinates';
import { ImportError } from '../importError';
import type { SourceRow } from '../reading/sourceTable';
import type { ColumnMapping } from './columnMapping';

export interface RowOptions {
  mapping: ColumnMapping;
  bounds: Bounds;
  category: string | undefined;
  swapCoordinates: boolean;
}

/** A source row with the options that say how to read it. */
export interface MappedRow extends SourceRow, RowOptions {
  /** A reader appends each value that it leaves out. */
  warnings: ImportProblem[];
}

/** Returns '' for an empty cell, and undefined when the file has no such column. */
export function readText(row: MappedRow, field: ImportField): string | undefined {
  const column = row.mapping[field];
  return column === undefined ? undefined : (row.cells.get(column) ?? '');
}

/** Like `readText`, for a value that is shown on one line. */
export function readLine(row: MappedRow, field: ImportField): string | undefined {
  return readText(row, field)?.replace(/\s+/g, ' ');
}

/**
 * Returns null for an empty cell, and undefined when the file has no such column.
 * Refuses the row with `cause` if `parse` returns undefined.
 */
export function readValue<Value>(
  row: MappedRow,
  field: ImportField,
  parse: (text: string) => Value | undefined,
  cause: ImportCause = 'invalidValue',
): Value | null | undefined {
  const text = readLine(row, field);
  if (text === undefined) {
    return undefined;
  }
  if (text === '') {
    return null;
  }
  const value = parse(text);
  if (value === undefined) {
    throw new ImportError(cause, { field, value: text });
  }
  return value;
}
