import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../domain/import/importContracts';
import type { ImportCause, ImportProblem } from '../../domain/import/importProblem';

const MESSAGES: Record<ImportCause, string> = {
  fileTooLarge: `the file exceeds ${MAX_IMPORT_BYTES / 2 ** 20} MB, or has too many columns or cells; split it`,
  tooManyRows: `the file has more than ${MAX_IMPORT_ROW_COUNT} rows; split it`,
  emptyFile: 'the file has no data row',
  unreadableFile: 'the file is not valid CSV, TSV, .xlsx, GeoJSON or Overpass JSON',
  incompleteFile: 'the Overpass query failed before its end, so the file is incomplete; run it again',
  unclosedQuote: 'a quoted cell is not closed, or has an undoubled quote inside',
  noHeader: 'the file has no header row; name its columns by letter, as in --map name=A --map position=B',
  unknownColumn: 'the file has no column with this name',
  missingColumn:
    'no column matches this required field; use --map FIELD=COLUMN, or --category for a category',
  noGeometry: 'the file has no geometry and no coordinate columns; use --map if they have other names',
  monthFirstDates: 'dates are written month first; write them as 16.01.2027 or 2027-01-16',
  extraCells: 'the row has more cells than the header; quote the values that contain the separator',
  missingValue: 'a required value is empty',
  invalidValue: 'the value is not valid for this field',
  tooLong: 'the text is longer than this field allows',
  invalidDate: 'the date is not valid; write it as 16.01.2027 10h30, or as 15.05 for a season',
  endBeforeStart: 'the end is not after the start',
  unknownCategory: 'the category is missing or unknown; use --category',
  missingCoordinates: 'the row has no coordinates',
  swappedCoordinates: 'latitude and longitude are swapped; use --swap-coordinates',
  outOfBounds: 'the position is outside the accepted area; use --bounds for another one',
  unknownProjection: 'the projection is unknown; convert the coordinates to WGS 84 or Swiss LV95',
  invalidGeometry: 'the geometry is not a GeoJSON point, line or polygon, or is too complex',
  notPolygon: 'a red zone must be a polygon that encloses an area',
  selfCrossing: 'the outline crosses or touches itself',
  dogsForbidden: 'the source says that dogs are forbidden here',
  dogsAllowed: 'the source says that dogs are allowed here',
  invalidPolicy: 'a policy needs "oui" in exactly one of inside and terraceOnly',
  duplicateRow: 'the row repeats an earlier row',
  unknownRecord: 'no place has this id',
  staleRecord: 'the place was edited after this export; export again',
  untranslatableHours:
    'the place is imported without these hours, which cannot be translated; enter them in the app',
};

export function describeProblem({ cause, field, value, recordName }: ImportProblem): string {
  const subject = [recordName && `${recordName}:`, field, value && JSON.stringify(value)]
    .filter(Boolean)
    .join(' ');
  return subject === '' ? MESSAGES[cause] : `${MESSAGES[cause]} (${subject})`;
}
