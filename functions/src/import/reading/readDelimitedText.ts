import Papa from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '../../../../domain/import/importContracts';
import { ImportError } from '../importError';
import { findKnownHeader, type GridRow, HEADER_SEARCH_ROW_COUNT, toSourceTable } from './gridTable';
import { cleanCell, type ReadOptions, type SourceTable } from './sourceTable';

/** In order of preference: a comma also occurs in decimals and addresses, so it comes last. */
const DELIMITERS = ['\t', ';', '|', ','];

interface ParsedRows {
  rows: GridRow[];
  invalidQuoteRow: number | undefined;
}

/** Stops after `maxRowCount` non-empty rows, so that an oversized file is refused early. */
function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const parsed: ParsedRows = { rows: [], invalidQuoteRow: undefined };
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      number += 1;
      if (errors.length > 0) {
        parsed.invalidQuoteRow ??= number;
      }
      if (data.some((cell) => cell.trim() !== '')) {
        parsed.rows.push({ number, cells: data.map(cleanCell) });
      }
      if (parsed.rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return parsed;
}

/** Papa Parse's own guess is misled by title rows and decimal commas, so a known header decides first. */
function chooseDelimiter(text: string, { kind }: ReadOptions): string {
  const samples = DELIMITERS.map((delimiter) => parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows);
  const scores = samples.map((rows) => findKnownHeader(rows, kind).score);
  const bestScore = Math.max(...scores);
  const index =
    bestScore > 0
      ? scores.indexOf(bestScore)
      : samples.findIndex((rows) => rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2);
  return DELIMITERS[index] ?? ',';
}

export function readDelimitedText(fileText: string, options: ReadOptions): SourceTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const maxRowCount = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1;
  const { rows, invalidQuoteRow } = parseRows(text, chooseDelimiter(text, options), maxRowCount);
  if (rows.length === maxRowCount) {
    throw new ImportError('tooManyRows');
  }
  // A stray quote can absorb the following rows into one cell, so no later row can be trusted.
  if (invalidQuoteRow !== undefined) {
    throw new ImportError('unclosedQuote', { row: invalidQuoteRow });
  }
  return toSourceTable(rows, options);
}
