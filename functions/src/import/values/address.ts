import { cityConfig } from '../../../../domain/cityConfig';
import { type MappedRow, readLine } from '../columns/mappedRow';

/** OpenStreetMap contributors also write the city's name in English, or without its accent. */
const CITY_NAME = /^gen[eè]v[ea]$/i;

export function readLocality(row: MappedRow): string {
  const [locality = ''] = (readLine(row, 'locality') ?? '').split(';');
  return CITY_NAME.test(locality) ? cityConfig.name : locality;
}

/** A spreadsheet may format a postcode as a number: "1’205" or "1205.0". */
function readPostcode(row: MappedRow): string {
  return (readLine(row, 'postcode') ?? '').replace(/^(\d{1,2})[ '’.,]?(\d{3})(?:[.,]0+)?$/, '$1$2');
}

/** Joins the address columns in the Swiss order: "Rue du Lac 3, 1207 Genève". */
export function readAddress(row: MappedRow): string | undefined {
  if (row.mapping.address === undefined && row.mapping.locality === undefined) {
    return undefined;
  }
  const street = readLine(row, 'address') ?? '';
  const streetLine = street && `${street} ${readLine(row, 'houseNumber') ?? ''}`.trim();
  const localityLine = `${readPostcode(row)} ${readLocality(row)}`.trim();
  return streetLine.endsWith(`, ${localityLine}`)
    ? streetLine
    : [streetLine, localityLine].filter(Boolean).join(', ');
}
