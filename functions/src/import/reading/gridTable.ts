import type { ImportKind } from '../../../../domain/import/importFields';
import { detectMapping } from '../columns/columnMapping';
import { ImportError } from '../importError';
import { assertRowCount, type ReadOptions, type SourceRow, type SourceTable } from './sourceTable';

/** The number of leading non-empty rows among which the header is searched. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const MIN_KNOWN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 1000;
const NUMERIC_CELL = /^-?\d[\d\s.,'/:-]*$/;

/** A non-empty row of a CSV file or of a worksheet, with cleaned cells. */
export interface GridRow {
  number: number;
  cells: string[];
}

interface ScoredRow {
  row: GridRow | undefined;
  score: number;
}

/** Returns the first of the leading rows that have the highest score. */
function findBestRow(rows: GridRow[], getScore: (cells: string[]) => number): ScoredRow {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => getScore(cells));
  const score = Math.max(0, ...scores);
  return { row: rows[scores.indexOf(score)], score };
}

/** Returns the row with the most known column names. Its score is their count, or 0 if they are too few. */
export function findKnownHeader(rows: GridRow[], kind: ImportKind): ScoredRow {
  const best = findBestRow(
    rows,
    (cells) => Object.keys(detectMapping(cells.slice(0, MAX_COLUMN_COUNT), kind)).length,
  );
  return best.score >= MIN_KNOWN_COLUMN_COUNT ? best : { row: undefined, score: 0 };
}

/** A header of unknown names is the first of the fullest rows, provided that it holds no number. */
function findUnknownHeader(rows: GridRow[]): GridRow | undefined {
  const { row } = findBestRow(rows, (cells) => cells.filter(Boolean).length);
  return row?.cells.some((cell) => NUMERIC_CELL.test(cell)) ? undefined : row;
}

function findHeader(rows: GridRow[], { kind, headerRow }: ReadOptions): GridRow | undefined {
  return headerRow === undefined
    ? (findKnownHeader(rows, kind).row ?? findUnknownHeader(rows))
    : rows.find(({ number }) => number === headerRow);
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
