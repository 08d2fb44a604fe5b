import { strToU8, zipSync } from 'fflate';

import { parseContentFile } from '../functions/src/import/parseContentFile';

export function buildCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

export function buildJson(value) {
  return Buffer.from(JSON.stringify(value));
}

export function buildGeoJson(...features) {
  return buildJson({ type: 'FeatureCollection', features });
}

export function buildFeature(properties, type = 'Point', coordinates = [6.14, 46.2]) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

/** Returns a closed GeoJSON ring whose south-west corner is at `west`, `south`. */
export function buildRing(west = 6.14, south = 46.2, sideDegrees = 0.002) {
  const [east, north] = [west + sideDegrees, south + sideDegrees];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function buildCellXml(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

export function buildSheetXml(rows) {
  return rows
    .map((cells, rowIndex) => {
      const cellsXml = cells.map((value, index) =>
        buildCellXml(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
      );
      return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
    })
    .join('');
}

/** Returns a minimal .xlsx file with one sheet for each argument, given as the XML of its rows. */
export function buildWorkbook(...sheets) {
  const schemas = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const listSheets = (format) => sheets.map((_, index) => format(index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${schemas}"><sheets>${listSheets(
      (number) => `<sheet name="Feuille ${number}" sheetId="${number}" r:id="rId${number}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${listSheets(
      (number) =>
        `<Relationship Id="rId${number}" Type="${schemas}/worksheet" Target="worksheets/sheet${number}.xml"/>`,
    )}<Relationship Id="styles" Type="${schemas}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  sheets.forEach((rowsXml, index) => {
    parts[`xl/worksheets/sheet${index + 1}.xml`] = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}

/** Returns the parsed file, with the records' fields as `fields`. */
export async function parseFixture(bytes, kind = 'places', options = {}) {
  const file = await parseContentFile(bytes, kind, options);
  return { ...file, fields: file.records.map(({ fields }) => fields) };
}

export function parseParks(bytes, options = {}) {
  return parseFixture(bytes, 'places', { category: 'park', ...options });
}
