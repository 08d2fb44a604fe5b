import type { ImportKind } from '../../../../domain/import/importFields';
import { countKnownColumns } from '../columns/columnMapping';
import { ImportError } from '../importError';
import { assertRowCount, type ReadOptions, type SourceRow, type SourceTable } from './sourceTable';

/** The number of leading non-empty rows among which the header is searched. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const MIN_KNOWN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 1000;

/** A non-empty row of a CSV file or of a worksheet, with cleaned cells. */
export interface GridRow {
  number: number;
  cells: string[];
}

function findMaxRow(rows: GridRow[], getScore: (row: GridRow) => number): GridRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** Returns the number of known column names in the best header of `rows`, or 0 if none is convincing. */
export function getHeaderScore(rows: GridRow[], kind: ImportKind): number {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => countKnownColumns(cells.slice(0, MAX_COLUMN_COUNT), kind));
  return Math.max(0, ...scores.filter((score) => score >= MIN_KNOWN_COLUMN_COUNT));
}

/** Prefers a row of known names, then the first of the fullest rows provided that it holds no number. */
function findHeader(rows: GridRow[], { kind, headerRow }: ReadOptions): GridRow | undefined {
  if (headerRow !== undefined) {
    return rows.find(({ number }) => number === headerRow);
  }
  if (getHeaderScore(rows, kind) > 0) {
    return findMaxRow(rows, ({ cells }) => countKnownColumns(cells.slice(0, MAX_COLUMN_COUNT), kind));
  }
  const fullestRow = findMaxRow(rows, ({ cells }) => cells.filter(Boolean).length);
  return fullestRow?.cells.some((cell) => /^-?\d[\d\s.,'/:-]*$/.test(cell)) ? undefined : fullestRow;
}

function getColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function getColumnNames(headerCells: string[]): string[] {
  const names = new Set<string>();
  headerCells.forEach((cell, index) => {
    let name = cell || getColumnLetters(index);
    while (names.has(name)) {
      name = `${name} (${getColumnLetters(index)})`;
    }
    names.add(name);
  });
  return [...names];
}

function toSourceRow({ number, cells }: GridRow, columns: string[]): SourceRow {
  const row: SourceRow = {
    number,
    cells: new Map(),
    hasExtraCells: cells.slice(columns.length).some(Boolean),
  };
  cells.forEach((cell, index) => {
    const column = columns[index];
    if (cell !== '' && column !== undefined) {
      row.cells.set(column, cell);
    }
  });
  return row;
}

/** Skips the title rows above the header, and any repetition of the header below it. */
export function toSourceTable(rows: GridRow[], options: ReadOptions): SourceTable {
  if (rows.some(({ cells }) => cells.slice(MAX_COLUMN_COUNT).some(Boolean))) {
    throw new ImportError('fileTooLarge');
  }
  const header = findHeader(rows, options);
  const dataRows = rows.filter(
    ({ number, cells }) =>
      header === undefined ||
      (number > header.number && !header.cells.every((cell, index) => cell === (cells[index] ?? ''))),
  );
  assertRowCount(dataRows.length);
  const columnCount = Math.max(0, ...dataRows.map(({ cells }) => cells.length));
  const columns = getColumnNames(
    (header?.cells ?? Array<string>(columnCount).fill('')).slice(0, MAX_COLUMN_COUNT),
  );
  return { columns, hasHeader: header !== undefined, rows: dataRows.map((row) => toSourceRow(row, columns)) };
}
