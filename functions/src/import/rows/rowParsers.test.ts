import { readFileSync } from 'node:fs';

import { buildCsv, parseFixture } from '../../../../testing/importFiles';

it.each([
  ['places', 'places.csv', 3],
  ['red-zones', 'red-zones.geojson', 1],
  ['events', 'events.csv', 2],
  ['promotions', 'promotions.csv', 2],
  ['articles', 'articles.csv', 2],
])('imports every row of the template for %s', async (kind, fileName, recordCount) => {
  const { records, refusals } = await parseFixture(readFileSync(`docs/templates/${fileName}`), kind);

  expect([records.length, refusals]).toEqual([recordCount, []]);
});

it('reads a promotion whose discount is a percentage cell', async () => {
  const bytes = buildCsv(
    'Business;Category;Title;Discount;Exclusive;From;To',
    'A;Santé;B;-0.2;yes;15.01.2027;28.02.2027',
  );

  expect((await parseFixture(bytes, 'promotions')).fields).toEqual([
    {
      businessName: 'A',
      category: 'health',
      title: 'B',
      discountText: '-20 %',
      isExclusive: true,
      startsAt: Date.parse('2027-01-14T23:00Z'),
      endsAt: Date.parse('2027-02-28T23:00Z'),
    },
  ]);
});

it.each([
  ['<p>A</p><script>alert(1)</script>', '<p>A</p>'],
  ['"Poids < 8 kg & cage\n\nSinon en soute"', '<p>Poids &lt; 8 kg &amp; cage</p><p>Sinon en soute</p>'],
])('stores the article text %j as safe HTML', async (text, body) => {
  const { fields } = await parseFixture(buildCsv('rubrique;titre;texte', `voyages;A;${text}`), 'articles');

  expect(fields).toEqual([{ section: 'travel', title: 'A', body }]);
});

it('rejects a category option that belongs to another kind', async () => {
  const { fileProblem } = await parseFixture(buildCsv('titre;texte', 'A;B'), 'articles', {
    category: 'park',
  });

  expect(fileProblem).toMatchObject({ cause: 'unknownCategory', value: 'park' });
});
