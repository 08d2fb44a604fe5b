import fc from 'fast-check';
import Papa from 'papaparse';

import { CONTENT_IMPORT_KINDS } from '../../../domain/import/importFields';
import { isRingSelfCrossing } from '../../../domain/zones/ringValidation';
import {
  buildFeature,
  buildGeoJson,
  buildJson,
  parseFixture,
  parseParks,
} from '../../../testing/importFiles';

const SEED = { seed: 20270116 };

const kindArbitrary = fc.constantFrom(...CONTENT_IMPORT_KINDS);

const parkArbitrary = fc.record({
  name: fc.stringMatching(/^[A-ZÉ][a-zéœ’",;|]{0,12}( [a-zà]{1,5})?$/),
  lat: fc.integer({ min: 46_000_000, max: 46_500_000 }).map((value) => value / 1e6),
  lon: fc.integer({ min: 5_800_000, max: 6_600_000 }).map((value) => value / 1e6),
  category: fc.constant('park'),
});

const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(';', ',', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  decimalMark: fc.constantFrom('.', ','),
  encoding: fc.constantFrom('utf8', 'utf16le'),
  titleRows: fc.constantFrom([], [['Parcs; état, 2027'], ['']]),
});

function formatParks(parks, { decimalMark, encoding, titleRows, ...config }) {
  const rows = parks.map(({ name, lat, lon }) => [
    name,
    ...[lat, lon].map((value) => `${value}`.replace('.', decimalMark)),
  ]);
  return Buffer.from(
    `\ufeff${Papa.unparse([...titleRows, ['Nom', 'Latitude', 'Longitude'], ...rows], config)}`,
    encoding,
  );
}

it('reads the same parks from every CSV dialect', async () => {
  const parksArbitrary = fc.uniqueArray(parkArbitrary, { minLength: 1, selector: ({ lat }) => lat });

  await fc.assert(
    fc.asyncProperty(parksArbitrary, dialectArbitrary, async (parks, dialect) => {
      expect((await parseParks(formatParks(parks, dialect))).fields).toEqual(parks);
    }),
    SEED,
  );
});

it('gives every row of arbitrary cells either a record or a refusal', async () => {
  const header =
    'titre;commerce;réduction;texte;type;début;fin;lat;lon;adresse;tél;intérieur;geometry;lien'.split(';');
  const cellArbitrary = fc.oneof(
    fc.stringMatching(/^[^/]{1,12}$/),
    fc.constantFrom(
      '46.2',
      '6.14',
      'oui',
      'parc',
      'lois',
      'santé',
      'balade',
      '16.01.2027',
      '1e999',
      '{}',
      '__proto__',
    ),
  );
  const rowsArbitrary = fc.array(fc.array(cellArbitrary, { minLength: 14, maxLength: 14 }), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(kindArbitrary, rowsArbitrary, async (kind, rows) => {
      const { records, refusals } = await parseFixture(Buffer.from(Papa.unparse([header, ...rows])), kind);

      expect(records.length + refusals.length).toBe(rows.length);
    }),
    SEED,
  );
});

it('answers arbitrary bytes and JSON with a problem, never an exception', async () => {
  const bytesArbitrary = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.uint8Array().map((bytes) => Buffer.concat([Buffer.from('PK\x03\x04'), bytes])),
    fc.jsonValue().map((value) => buildJson({ elements: value })),
    fc.jsonValue().map((value) => buildGeoJson({ properties: value, geometry: value })),
  );

  await fc.assert(
    fc.asyncProperty(kindArbitrary, bytesArbitrary, async (kind, bytes) => {
      const { fileProblem, refusals } = await parseFixture(bytes, kind);

      expect(fileProblem ?? refusals[0]).toHaveProperty('cause');
    }),
    { ...SEED, numRuns: 300 },
  );
});

it('turns any star-shaped ring into a zone of 200 points at most that does not cross itself', async () => {
  const radiiArbitrary = fc.array(fc.integer({ min: 900, max: 1000 }), {
    minLength: 3,
    maxLength: 600,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(radiiArbitrary, async (radii) => {
      const ring = radii.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radii.length;
        return [6.14 + (radius / 1e5) * Math.cos(angle), 46.2 + (radius / 1e5) * Math.sin(angle)];
      });

      const { fields } = await parseFixture(buildGeoJson(buildFeature({}, 'Polygon', [ring])), 'red-zones');

      expect(fields[0].polygon.length).toBeLessThanOrEqual(200);
      expect(isRingSelfCrossing(fields[0].polygon)).toBe(false);
    }),
    { ...SEED, numRuns: 40 },
  );
});
