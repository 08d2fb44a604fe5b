import { cityConfig } from '../../../domain/cityConfig';
import type { ImportOptions, ImportPreview } from '../../../domain/import/importContracts';
import { IMPORT_CATEGORIES, type ImportKind } from '../../../domain/import/importFields';
import type { ImportProblem } from '../../../domain/import/importProblem';
import { detectMapping, overrideMapping } from './columns/columnMapping';
import type { MappedRow, RowOptions } from './columns/mappedRow';
import { assertRequiredColumns } from './columns/requiredColumns';
import { collectRefusal, ImportError, toProblem } from './importError';
import { readSource } from './reading/readSource';
import type { SourceTable } from './reading/sourceTable';
import { assertDayFirstDates } from './values/dateValues';

const MAX_EXAMPLE_LENGTH = 60;

export interface ParsedFile<Item> extends Pick<
  ImportPreview,
  'fileProblem' | 'columns' | 'mapping' | 'refusals' | 'warnings'
> {
  records: Item[];
}

/** Throws an `ImportError` to refuse the row, or appends to `refusals` to refuse a part of it. */
export type RowParser<Item> = (row: MappedRow, refusals: ImportProblem[]) => Item[];

function describeColumns({ columns, rows }: SourceTable): ImportPreview['columns'] {
  const examples = new Map(
    rows
      .slice(0, 50)
      .flatMap(({ cells }) => [...cells])
      .reverse(),
  );
  return columns.map((name) => ({ name, example: examples.get(name)?.slice(0, MAX_EXAMPLE_LENGTH) ?? '' }));
}

function assertKnownCategory(kind: ImportKind, category: string | undefined): void {
  const categories: readonly string[] = IMPORT_CATEGORIES[kind];
  if (category !== undefined && !categories.includes(category)) {
    throw new ImportError('unknownCategory', { field: 'category', value: category });
  }
}

/** Reads a file of any supported format, maps its columns and parses each row. It needs no backend. */
export async function parseFile<Item>(
  bytes: Buffer,
  kind: ImportKind,
  options: ImportOptions,
  parseRow: RowParser<Item>,
): Promise<ParsedFile<Item>> {
  const file: ParsedFile<Item> = {
    fileProblem: null,
    columns: [],
    mapping: {},
    records: [],
    refusals: [],
    warnings: [],
  };
  try {
    assertKnownCategory(kind, options.category);
    const table = await readSource(bytes, { kind, headerRow: options.headerRow });
    if (table.rows.length === 0) {
      throw new ImportError('emptyFile');
    }
    file.columns = describeColumns(table);
    const detectedMapping = table.hasHeader ? detectMapping(table.columns, kind) : {};
    file.mapping = overrideMapping(detectedMapping, options.mapping ?? {}, table.columns, kind);
    const rowOptions: RowOptions = {
      mapping: file.mapping,
      bounds: options.bounds ?? cityConfig.bounds,
      category: options.category,
      swapCoordinates: options.swapCoordinates ?? false,
    };
    assertRequiredColumns(kind, table, rowOptions);
    const rows = table.rows.map((row): MappedRow => ({ ...row, ...rowOptions, warnings: [] }));
    rows.forEach(assertDayFirstDates);
    file.records = rows.flatMap((row) =>
      collectRefusal(file.refusals, row.number, () => {
        if (row.hasExtraCells) {
          throw new ImportError('extraCells');
        }
        return parseRow(row, file.refusals);
      }),
    );
    const refusedRowNumbers = new Set(file.refusals.map(({ row }) => row));
    file.warnings = rows
      .filter(({ number }) => !refusedRowNumbers.has(number))
      .flatMap(({ warnings }) => warnings);
  } catch (error) {
    file.fileProblem = toProblem(error);
  }
  return file;
}
