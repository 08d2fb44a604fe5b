import { strFromU8, unzipSync } from 'fflate';

import { ImportError } from '../importError';
import { HEADER_SEARCH_ROW_COUNT } from './gridTable';
import { assertRowCount } from './sourceTable';

/** Room for 20,000 rows of 40 columns. */
const MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024;

const MAX_GRID_CELL_COUNT = 5_000_000;

/** The column letters and the row number of each cell element that is not empty. */
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function assertSheetSize(xml: string): void {
  const rowNumbers = new Set<string>();
  let lastRow = 0;
  let lastColumn = 0;
  for (const [, letters = '', rowNumber = ''] of xml.matchAll(FILLED_CELL)) {
    rowNumbers.add(rowNumber);
    assertRowCount(rowNumbers.size - HEADER_SEARCH_ROW_COUNT);
    lastRow = Math.max(lastRow, Number(rowNumber));
    lastColumn = Math.max(lastColumn, getColumnNumber(letters));
  }
  if (lastRow * lastColumn > MAX_GRID_CELL_COUNT) {
    throw new ImportError('fileTooLarge');
  }
}

/** The reader fills a dense grid, so a small archive, or one stray cell far away, could exhaust the memory. */
export function assertWorkbookSize(bytes: Buffer): void {
  let byteCount = 0;
  const sheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      byteCount += originalSize;
      if (byteCount > MAX_UNCOMPRESSED_BYTES) {
        throw new ImportError('fileTooLarge');
      }
      return /^xl\/worksheets\/[^/]+\.xml$/.test(name);
    },
  });
  for (const sheet of Object.values(sheets)) {
    assertSheetSize(strFromU8(sheet));
  }
}
