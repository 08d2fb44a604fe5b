import { buildFeature, buildGeoJson, buildRing, parseFixture } from '../../../../testing/importFiles';

function parseZone(properties, type = 'Polygon', coordinates = [buildRing()]) {
  return parseFixture(buildGeoJson(buildFeature(properties, type, coordinates)), 'red-zones');
}

it('gives an unnamed zone the name and the rule of its kind', async () => {
  expect((await parseZone({ leisure: 'playground' })).fields).toEqual([
    {
      name: 'Place de jeux',
      ruleText: 'Les chiens sont interdits sur les places de jeux, même tenus en laisse.',
      polygon: [
        { lat: 46.2, lon: 6.14 },
        { lat: 46.2, lon: 6.142 },
        { lat: 46.202, lon: 6.142 },
        { lat: 46.202, lon: 6.14 },
      ],
      exclusions: [],
    },
  ]);
});

it('splits a multipolygon into one zone for each part', async () => {
  const { records } = await parseZone({ '@id': 'relation/7' }, 'MultiPolygon', [
    [buildRing()],
    [buildRing(6.15)],
  ]);

  expect(records.map(({ id }) => id)).toEqual(['osm-relation-7', 'osm-relation-7-2']);
});

it('keeps the valid parts of a multipolygon', async () => {
  const file = await parseZone({}, 'MultiPolygon', [[buildRing(6.15, 46.2, 0)], [buildRing()]]);

  expect(file).toMatchObject({ records: [{ row: 1 }], refusals: [{ row: 1, cause: 'notPolygon' }] });
});

it('turns a hole into an exclusion', async () => {
  const { fields } = await parseZone({}, 'Polygon', [buildRing(), buildRing(6.1405, 46.2005, 0.001)]);

  expect(fields[0].exclusions.map(({ polygon }) => polygon[0])).toEqual([{ lat: 46.2005, lon: 6.1405 }]);
});

it('refuses a polygon whose hole is outside its outline', async () => {
  const { refusals } = await parseZone({}, 'Polygon', [buildRing(), buildRing(6.15)]);

  expect(refusals).toMatchObject([{ row: 1, cause: 'invalidGeometry' }]);
});

it('simplifies a ring of 2,000 points to between 100 and 200', async () => {
  const angles = Array.from({ length: 2000 }, (_, index) => (index * Math.PI) / 1000);
  const ring = angles.map((angle) => [6.14 + 0.02 * Math.cos(angle), 46.2 + 0.02 * Math.sin(angle)]);

  const { fields } = await parseZone({}, 'Polygon', [ring]);

  expect(fields[0].polygon.length).toBeGreaterThanOrEqual(100);
  expect(fields[0].polygon.length).toBeLessThanOrEqual(200);
});

it('converts an LV95 ring', async () => {
  const { fields } = await parseZone({}, 'Polygon', [buildRing(2_500_351, 1_117_975, 100)]);

  expect(fields[0].polygon[0]).toEqual({ lat: expect.closeTo(46.2058, 4), lon: expect.closeTo(6.1475, 4) });
});

it.each([
  [
    'selfCrossing',
    'Polygon',
    [
      [
        [6.14, 46.2],
        [6.15, 46.21],
        [6.15, 46.2],
        [6.14, 46.21],
        [6.14, 46.2],
      ],
    ],
  ],
  ['notPolygon', 'Point', [6.14, 46.2]],
  ['invalidGeometry', 'Polygon', [6.14, 46.2]],
  ['swappedCoordinates', 'Polygon', [buildRing(46.2, 6.14)]],
])('reports %s for a %s', async (cause, type, coordinates) => {
  expect((await parseZone({}, type, coordinates)).refusals).toMatchObject([{ row: 1, cause }]);
});

it.each([{ dog: 'leashed' }, { chien: 'Tenus en laisse' }, { leisure: 'dog_park' }])(
  'refuses a site that admits dogs according to %j',
  async (properties) => {
    expect((await parseZone(properties)).refusals).toMatchObject([{ cause: 'dogsAllowed' }]);
  },
);

it('reads a season', async () => {
  const { fields } = await parseZone({ 'Début de saison': '01.10', 'Fin de saison': '31 mars' });

  expect(fields).toMatchObject([{ season: { start: '10-01', end: '03-31' } }]);
});

it.each([1.1, '10-01'])('refuses the ambiguous season start %s', async (start) => {
  const { refusals } = await parseZone({ 'Début de saison': start, 'Fin de saison': '31.03' });

  expect(refusals).toMatchObject([{ cause: 'invalidDate', field: 'seasonStart' }]);
});
