import { MAX_IMPORT_ROW_COUNT } from '../../../../domain/import/importContracts';
import type { ImportKind } from '../../../../domain/import/importFields';
import { unescapeFormula } from '../formulaEscaping';
import { ImportError } from '../importError';

export interface SourceRow {
  number: number;
  /** The non-empty cells, by column name. */
  cells: Map<string, string>;
  /** True when the row has values beyond the header's last column. */
  hasExtraCells: boolean;
}

/** The form to which every file format is read. A JSON feature's geometry is a cell like the others. */
export interface SourceTable {
  columns: string[];
  hasHeader: boolean;
  rows: SourceRow[];
}

export interface ReadOptions {
  kind: ImportKind;
  headerRow?: number;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }
}

export function cleanCell(text: string): string {
  const visibleText = text.normalize().replace(/[\u200b\ufeff]/g, '');
  return unescapeFormula(visibleText.replace(/\r\n?/g, '\n').trim());
}
