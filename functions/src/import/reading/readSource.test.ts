import {
  buildCsv,
  buildFeature,
  buildGeoJson,
  buildJson,
  buildSheetXml,
  buildWorkbook,
  parseFixture,
  parseParks,
} from '../../../../testing/importFiles';

const PARK = { name: 'Pré d’Œx', lat: 46.2, lon: 6.14, category: 'park' };
const TEXT = 'nom;lat;lon\r\nPré d’Œx;46.2;6.14\r\n';
const WINDOWS_1252_TEXT = 'nom;lat;lon\r\nPr\xe9 d\x92\x8cx;46.2;6.14\r\n';
const SHEET = buildSheetXml([['Parcs'], [], ['Nom', 'Latitude', 'Longitude'], ['Pré d’Œx', 46.2, 6.14]]);

it.each([
  ['semicolons and CRLF', Buffer.from(TEXT)],
  ['commas', buildCsv('name,lat,lng', 'Pré d’Œx,46.2,6.14')],
  ['tabs', buildCsv('nom\tlat\tlon', 'Pré d’Œx\t46.2\t6.14')],
  ['pipes', buildCsv('nom|lat|lon', 'Pré d’Œx|46.2|6.14')],
  ['a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['Windows-1252', Buffer.from(WINDOWS_1252_TEXT, 'latin1')],
  ['UTF-16 LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['decimal commas', buildCsv('nom;lat;lon', 'Pré d’Œx;46,2;6,14')],
  ['title and empty rows', buildCsv('Parcs, état 2027', '', 'nom;lat;lon', ';;', 'Pré d’Œx;46.2;6.14', '')],
  ['a repeated header', buildCsv('nom;lat;lon', 'Pré d’Œx;46.2;6.14', 'nom;lat;lon')],
  ['decorated headers', buildCsv(' NOM DU SITE *;Latitude (WGS 84);LONGITUDE', 'Pré d’Œx;46.2;6.14')],
  ['a workbook', buildWorkbook(SHEET)],
  ['a workbook whose first sheet is a note', buildWorkbook(buildSheetXml([['À lire']]), SHEET)],
  ['GeoJSON', buildGeoJson(buildFeature({ nom: 'Pré d’Œx' }))],
  ['a single GeoJSON feature', buildJson(buildFeature({ nom: 'Pré d’Œx' }))],
  ['a JSON table', buildJson({ fields: ['nom'], values: [{ nom: 'Pré d’Œx', lat: 46.2, lon: 6.14 }] })],
])('reads a file with %s', async (_, bytes) => {
  expect(await parseParks(bytes)).toMatchObject({ fields: [PARK], refusals: [] });
});

it.each([
  ['emptyFile', 'nothing', buildCsv('')],
  ['emptyFile', 'only a header', buildCsv('nom;lat;lon')],
  ['fileTooLarge', 'over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
  ['fileTooLarge', 'a cell far away', buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['fileTooLarge', '1,003 columns', buildCsv(`nom;lat;lon${';a'.repeat(1000)}`, 'A;46.2;6.14')],
  ['tooManyRows', '20,001 lines', buildCsv('nom;lat;lon', 'A;46.2;6.14\n'.repeat(20_001))],
  ['tooManyRows', '20,001 objects', buildJson(Array(20_001).fill({ nom: 'A' }))],
  ['tooManyRows', '21,000 sheet rows', buildWorkbook(buildSheetXml(Array(21_000).fill([1])))],
  ['unreadableFile', 'binary data', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
  ['unreadableFile', 'XML', buildCsv('<?xml version="1.0"?><kml/>')],
  ['unreadableFile', 'truncated JSON', buildCsv('{"features": [')],
  ['unreadableFile', 'a truncated workbook', buildWorkbook(SHEET).subarray(0, 200)],
  ['noHeader', 'no header', buildCsv('12;Pré;46.2,6.14', '13;Bois;46.3,6.15')],
  ['noGeometry', 'no coordinates', buildJson({ values: [{ nom: 'Pré', commune: 'Onex' }] })],
  ['missingColumn', 'no names', buildCsv('lat;lon', '46.2;6.14')],
  [
    'unknownProjection',
    'Lambert-93',
    buildJson({ crs: { properties: { name: 'EPSG:2154' } }, features: [] }),
  ],
])('reports %s for a file with %s', async (cause, _, bytes) => {
  expect(await parseParks(bytes)).toMatchObject({ fileProblem: { cause }, records: [] });
});

it('accepts exactly 20,000 rows', async () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `Parc ${index};46.2;6.14`);

  expect((await parseParks(buildCsv('nom;lat;lon', ...rows))).records).toHaveLength(20_000);
});

it('names the row of an unclosed quote', async () => {
  const { fileProblem } = await parseParks(
    buildCsv('nom;lat;lon', 'A;46.2;6.14', '"B;46.2;6.14', 'C;46.2;6.14'),
  );

  expect(fileProblem).toMatchObject({ cause: 'unclosedQuote', row: 3 });
});

it('numbers a refused row as a spreadsheet does', async () => {
  const { refusals } = await parseParks(
    buildCsv('Titre', '', 'nom;lat;lon', '"A\nB";46.2;6.14', '', 'C;nord;6.14'),
  );

  expect(refusals).toEqual([{ row: 6, cause: 'invalidValue', field: 'lat', value: 'nord' }]);
});

it('refuses a row that has more cells than the header', async () => {
  const { refusals } = await parseParks(buildCsv('nom,lat,lon', 'A,46,2,6,14'));

  expect(refusals).toMatchObject([{ row: 2, cause: 'extraCells' }]);
});

it('reads a date cell of a workbook in the time zone of the city', async () => {
  const rows = [
    ['titre', 'type', 'début', 'fin', 'adresse', 'lat', 'lon'],
    ['Balade', 'social', new Date('2027-01-16T10:30Z'), new Date('2027-01-17T00:00Z'), 'Quai', 46.2, 6.14],
  ];

  const { fields } = await parseFixture(buildWorkbook(buildSheetXml(rows)), 'events');

  expect(fields).toMatchObject([
    { startsAt: Date.parse('2027-01-16T09:30Z'), endsAt: Date.parse('2027-01-17T23:00Z') },
  ]);
});

describe('manual mapping', () => {
  it('reads a file without a header by column letters', async () => {
    const file = await parseParks(buildCsv('12;Pré d’Œx;46.2,6.14'), {
      mapping: { name: 'B', position: 'C' },
    });

    expect(file.fields).toEqual([PARK]);
  });

  it('lists unknown columns with an example, so that they can be mapped', async () => {
    const { columns } = await parseParks(buildCsv('Ort;Breite', 'Pré;46.2'));

    expect(columns).toEqual([
      { name: 'Ort', example: 'Pré' },
      { name: 'Breite', example: '46.2' },
    ]);
  });

  it('ignores a field that is mapped to null', async () => {
    const file = await parseParks(buildCsv('nom;lat;lon;tél', 'Pré d’Œx;46.2;6.14;aucun'), {
      mapping: { phone: null },
    });

    expect(file.fields).toEqual([PARK]);
  });

  it('takes the header from the given row', async () => {
    const { columns } = await parseParks(buildCsv('nom;lat', '2026;2027', 'A;B'), { headerRow: 2 });

    expect(columns.map(({ name }) => name)).toEqual(['2026', '2027']);
  });

  it('rejects a column that the file does not have', async () => {
    const { fileProblem } = await parseParks(Buffer.from(TEXT), { mapping: { name: 'Lieu' } });

    expect(fileProblem).toMatchObject({ cause: 'unknownColumn', field: 'name', value: 'Lieu' });
  });
});
