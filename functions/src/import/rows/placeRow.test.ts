import {
  buildCsv,
  buildFeature,
  buildGeoJson,
  parseFixture,
  parseParks,
} from '../../../../testing/importFiles';

function parseOsmPlace(tags) {
  return parseFixture(buildGeoJson(buildFeature(tags)));
}

function parseParkWith(columns, cells) {
  return parseParks(buildCsv(`nom;lat;lon;${columns}`, `A;46.2;6.14;${cells}`));
}

const POLICY_COLUMNS = 'intérieur;terrasse uniquement;gamelle;taille max';

it('reads a venue from OpenStreetMap tags, and gives it no policy', async () => {
  const { records } = await parseOsmPlace({
    '@type': 'node',
    '@id': 42,
    amenity: 'pub',
    name: 'Le Terrier',
    'addr:street': 'Rue des Saules',
    'addr:housenumber': '3',
    'addr:postcode': '1205',
    'addr:city': 'Geneva',
    opening_hours: 'Tu-Sa 17:00-01:00',
    outdoor_seating: 'yes',
    dog: 'yes',
  });

  expect(records.map(({ id, fields }) => ({ id, ...fields }))).toEqual([
    {
      id: 'osm-node-42',
      category: 'bar',
      name: 'Le Terrier',
      address: 'Rue des Saules 3, 1205 Genève',
      openingNotes: 'Mar.–sam. 17\u00a0h–1\u00a0h',
      lat: 46.2,
      lon: 6.14,
    },
  ]);
});

describe('opening hours that cannot be translated', () => {
  const TAGS = { amenity: 'pub', name: 'Le Terrier', opening_hours: 'Mo-Sa 06:00+' };

  it('give a warning that names the place and the value', async () => {
    expect((await parseOsmPlace(TAGS)).warnings).toEqual([
      {
        cause: 'untranslatableHours',
        row: 1,
        field: 'openingNotes',
        value: 'Mo-Sa 06:00+',
        recordName: 'Le Terrier',
      },
    ]);
  });

  it('leave the field out of the record, so that stored hours are kept', async () => {
    expect((await parseOsmPlace(TAGS)).fields).toEqual([
      { name: 'Le Terrier', category: 'bar', lat: 46.2, lon: 6.14 },
    ]);
  });

  it('give no warning for a refused row', async () => {
    expect((await parseOsmPlace({ ...TAGS, name: '' })).warnings).toEqual([]);
  });
});

it('names an unnamed dog park for its kind', async () => {
  const { fields } = await parseOsmPlace({ leisure: 'dog_park', barrier: 'fence' });

  expect(fields).toMatchObject([
    { name: 'Espace de liberté pour chiens', category: 'offleash', isFenced: true },
  ]);
});

it.each([
  ['missingValue', { amenity: 'cafe' }],
  ['unknownCategory', { amenity: 'bank', name: 'A' }],
  ['dogsForbidden', { leisure: 'park', name: 'A', dog: 'no' }],
  ['tooLong', { leisure: 'park', name: 'A'.repeat(121) }],
])('reports %s for the tags %j', async (cause, tags) => {
  expect((await parseOsmPlace(tags)).refusals).toMatchObject([{ row: 1, cause }]);
});

it.each([
  ['OUI;non;Oui;moyen', { inside: true, terraceOnly: false, waterBowl: true, maxSize: 'm' }],
  [';x;;', { inside: false, terraceOnly: true, waterBowl: false, maxSize: null }],
  [';;;', null],
  ['?;;;', null],
  ['?;?;?;?', null],
  ['-;-;-;-', null],
  ['✅;❌;✗;', { inside: true, terraceOnly: false, waterBowl: false, maxSize: null }],
])('reads the policy cells "%s"', async (cells, policy) => {
  expect((await parseParkWith(POLICY_COLUMNS, cells)).fields).toMatchObject([{ policy }]);
});

it.each([
  ['invalidPolicy', 'oui;oui;;'],
  ['invalidPolicy', ';;oui;'],
  ['dogsForbidden', 'non;non;;'],
  ['invalidValue', 'parfois;;;'],
])('reports %s for the policy cells "%s"', async (cause, cells) => {
  expect((await parseParkWith(POLICY_COLUMNS, cells)).refusals).toMatchObject([{ cause }]);
});

it.each(['NON', 'Non autorisés', 'Interdit'])('refuses a park whose dog column says "%s"', async (text) => {
  expect((await parseParkWith('Chiens autorisés', text)).refusals).toMatchObject([
    { cause: 'dogsForbidden' },
  ]);
});

it.each([
  ['+41 (0)22 000-00-01', '+41 22 000 00 01'],
  ['Tél. 022/000.00.01', '022 000 00 01'],
])('reads the phone number "%s"', async (text, phone) => {
  expect((await parseParkWith('téléphone', text)).fields).toMatchObject([{ phone }]);
});

it('refuses a phone number that lost its leading zero', async () => {
  expect((await parseParkWith('téléphone', '220000001')).refusals).toMatchObject([{ field: 'phone' }]);
});

it('reads a postcode that was formatted as a number', async () => {
  expect((await parseParkWith('npa;localité', '1’213;Onex')).fields).toMatchObject([
    { address: '1213 Onex' },
  ]);
});

it('prefers the category of the row to that of the option', async () => {
  expect((await parseParkWith('catégorie', 'Plages')).fields).toMatchObject([{ category: 'beach' }]);
});

it('refuses a repeated row, and names the first one', async () => {
  const { refusals } = await parseParks(buildCsv('nom;lat;lon', 'Pré;46.2;6.14', 'PRE;46.2;6.14'));

  expect(refusals).toEqual([{ row: 3, cause: 'duplicateRow', field: null, value: '2' }]);
});
