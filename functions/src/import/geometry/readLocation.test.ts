import { buildCsv, buildFeature, buildGeoJson, buildRing, parseParks } from '../../../../testing/importFiles';

it.each(['46.2, 6.14', '46.2,6.14', '46,2 6,14', '46,2, 6,14', '(46.2 / 6.14)', '46,2; 6,14'])(
  'reads the position "%s" from one column',
  async (position) => {
    const { fields } = await parseParks(buildCsv('nom\tgéolocalisation', `A\t${position}`));

    expect(fields).toMatchObject([{ lat: 46.2, lon: 6.14 }]);
  },
);

it.each([
  ['E;N', '2500351;1117975'],
  ['E;N', "2'500'351.0;1'117'975.0"],
  ['Est;Nord', '2 500 351,0;1 117 975,0'],
  ['x;y', '1117975;2500351'],
  ['coordonnées', '2,500,351 / 1,117,975'],
])('converts the LV95 columns %s holding %s', async (header, cells) => {
  const { fields } = await parseParks(buildCsv(`nom;${header}`, `A;${cells}`));

  expect(fields).toMatchObject([{ lat: expect.closeTo(46.2058, 4), lon: expect.closeTo(6.1475, 4) }]);
});

it.each([
  ['swappedCoordinates', '6.14;46.2'],
  ['outOfBounds', '48.85;2.35'],
  ['unknownProjection', '6570000;940000'],
  ['missingCoordinates', ';'],
  ['missingCoordinates', '46.2;'],
])('reports %s for the latitude and longitude "%s"', async (cause, cells) => {
  expect((await parseParks(buildCsv('nom;lat;lon', `A;${cells}`))).refusals).toMatchObject([
    { row: 2, cause },
  ]);
});

it('exchanges latitude and longitude when asked to', async () => {
  const { fields } = await parseParks(buildCsv('nom;lat;lon', 'A;6.14;46.2'), { swapCoordinates: true });

  expect(fields).toMatchObject([{ lat: 46.2, lon: 6.14 }]);
});

it('accepts another area when its bounds are given', async () => {
  const bounds = { west: -2, south: 47, east: -1, north: 48 };

  const { fields } = await parseParks(buildCsv('nom;lat;lon', 'A;47,2;-1,55'), { bounds });

  expect(fields).toMatchObject([{ lat: 47.2, lon: -1.55 }]);
});

it('places a line at half of its length', async () => {
  const line = [
    [6.14, 46.2],
    [6.141, 46.2],
    [6.15, 46.2],
  ];

  const { fields } = await parseParks(buildGeoJson(buildFeature({ nom: 'A' }, 'LineString', line)));

  expect(fields).toMatchObject([{ lat: 46.2, lon: 6.145 }]);
});

it('places a multipolygon in its largest part', async () => {
  const parts = [[buildRing(6.1, 46.2, 0.001)], [buildRing(6.14, 46.2, 0.004)]];

  const { fields } = await parseParks(buildGeoJson(buildFeature({ nom: 'A' }, 'MultiPolygon', parts)));

  expect(fields).toMatchObject([{ lat: 46.202, lon: 6.142 }]);
});
