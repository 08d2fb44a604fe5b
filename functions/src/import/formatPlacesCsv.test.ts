import fc from 'fast-check';
import Papa from 'papaparse';

import { parseFixture } from '../../../testing/importFiles';
import { buildPlace } from '../../../testing/records';
import { formatPlacesCsv } from './formatPlacesCsv';
import { placeKind } from './kinds/contentKinds';
import { planImport } from './storage/planImport';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'=+-@\'";,\t\n é1A'), minLength: 1 })
  .map((text) => text.trim() || 'A');

const placeArbitrary = fc
  .record({
    name: textArbitrary.map((text) => text.replaceAll('\n', ' ')),
    description: textArbitrary,
    openingNotes: textArbitrary,
    phone: fc.constantFrom(null, '+41 22 000 00 01', '117'),
    lat: fc.double({ min: 46.1, max: 46.3, noNaN: true }),
    isFenced: fc.constantFrom(null, true, false),
    policy: fc.constantFrom(
      null,
      { inside: true, terraceOnly: false, waterBowl: false, maxSize: 's' },
      { inside: false, terraceOnly: true, waterBowl: true, maxSize: null },
    ),
  })
  .map(buildPlace);

it('writes the id and the policy of a place', () => {
  const policy = { inside: true, terraceOnly: false, waterBowl: true, maxSize: 'm' };

  const csv = formatPlacesCsv([buildPlace({ name: '=Café', category: 'bar', address: '', policy })]);

  expect(csv.split('\r\n')[1]).toBe('place-1;1;"\'=Café";bar;;;oui;non;oui;moyen;;;;;46.2002;6.1448');
});

it('writes no cell that a spreadsheet would take for a formula', () => {
  fc.assert(
    fc.property(placeArbitrary, (place) => {
      const cells = Papa.parse(formatPlacesCsv([place]), { delimiter: ';' }).data.flat();

      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('writes a file that imports back without a change', async () => {
  await fc.assert(
    fc.asyncProperty(placeArbitrary, async (place) => {
      const { records } = await parseFixture(Buffer.from(formatPlacesCsv([place])));

      const { counts } = planImport(
        records,
        new Map([[place.id, { fields: place, baseline: {} }]]),
        placeKind,
      );

      expect(counts).toEqual({ new: 0, changed: 0, unchanged: 1, refused: 0 });
    }),
    { seed: 1, numRuns: 300 },
  );
});
