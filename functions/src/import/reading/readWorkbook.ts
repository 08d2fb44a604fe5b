import readExcelFile from 'read-excel-file/node';

import { ImportError } from '../importError';
import { findKnownHeader, type GridRow, toSourceTable } from './gridTable';
import { cleanCell, type ReadOptions, type SourceTable } from './sourceTable';
import { assertWorkbookSize } from './workbookSize';

const MS_PER_MINUTE = 60_000;

/** A date cell has no time zone: its UTC fields are what the spreadsheet shows. A time cell is dated 1899. */
function formatDateCell(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const [day = '', time = ''] = rounded.toISOString().slice(0, 16).split('T');
  if (rounded.getUTCFullYear() <= 1904) {
    return time;
  }
  return time === '00:00' ? day : `${day} ${time}`;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) {
    return formatDateCell(cell);
  }
  const isPrimitive = typeof cell === 'string' || typeof cell === 'number' || typeof cell === 'boolean';
  return isPrimitive ? cleanCell(String(cell)) : '';
}

async function readSheets(bytes: Buffer): Promise<GridRow[][]> {
  assertWorkbookSize(bytes);
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ data }) =>
    data
      .map((cells, index) => ({ number: index + 1, cells: cells.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
  );
}

/** Reads the first of the sheets whose header has the most known columns. */
export async function readWorkbook(bytes: Buffer, options: ReadOptions): Promise<SourceTable> {
  const allSheets = await readSheets(bytes).catch((error: unknown) => {
    throw error instanceof ImportError ? error : new ImportError('unreadableFile');
  });
  const sheets = allSheets.filter((rows) => rows.length > 0);
  const scores = sheets.map((rows) => findKnownHeader(rows, options.kind).score);
  return toSourceTable(sheets[scores.indexOf(Math.max(...scores))] ?? [], options);
}
