import { buildCsv, parseFixture } from '../../../../testing/importFiles';

function parseEvents(dateColumns, ...dateRows) {
  const rows = dateRows.map((cells) => `Balade;rencontre;Quai;46.2;6.14;${cells}`);
  return parseFixture(buildCsv(`titre;type;adresse;lat;lon;${dateColumns}`, ...rows), 'events');
}

it.each([
  ['16.01.2027 10h30', '2027-01-16T09:30Z'],
  ['16.07.2027 10h30', '2027-07-16T08:30Z'],
  ['16/01/27 10:30:00', '2027-01-16T09:30Z'],
  ['6.1.2027, 9h', '2027-01-06T08:00Z'],
  ['16.01.2027 10.30', '2027-01-16T09:30Z'],
  ['16.01.2027', '2027-01-15T23:00Z'],
  ['2027-01-16T10:30', '2027-01-16T09:30Z'],
  ['2027-01-16T10:30:00Z', '2027-01-16T10:30Z'],
  ['samedi 16 janvier 2027 à 10 h 30', '2027-01-16T09:30Z'],
  ['1er août 2027', '2027-07-31T22:00Z'],
  ['16 janv. 2027', '2027-01-15T23:00Z'],
  ['March 6, 2027 2:30 PM', '2027-03-06T13:30Z'],
])('reads the start "%s" as %s', async (text, expected) => {
  const { fields } = await parseEvents('début;fin', `${text};31.12.2027`);

  expect(fields).toMatchObject([{ startsAt: Date.parse(expected) }]);
});

it.each([
  ['début;fin', '16.01.2027;17.01.2027', '2027-01-17T23:00Z'],
  ['début;fin', '16.01.2027 10h;12h30', '2027-01-16T11:30Z'],
  ['date;heure;heure de fin', '16.01.2027;10h;12h30', '2027-01-16T11:30Z'],
])('ends the columns %s holding %s at %s', async (columns, cells, expected) => {
  expect((await parseEvents(columns, cells)).fields).toMatchObject([{ endsAt: Date.parse(expected) }]);
});

it.each([
  ['invalidDate', '31.02.2027;01.03.2027'],
  ['invalidDate', '16.01.2027 25h00;17.01.2027'],
  ['invalidDate', '16.01;17.01'],
  ['invalidDate', '46403;46404'],
  ['missingValue', '16.01.2027 10h;'],
  ['endBeforeStart', '16.01.2027 10h;16.01.2027 9h'],
])('reports %s for the period "%s"', async (cause, cells) => {
  expect((await parseEvents('début;fin', cells)).refusals).toMatchObject([{ row: 2, cause }]);
});

it('rejects the whole file when one date is written month first', async () => {
  const file = await parseEvents('start;end', '1/2/2027;1/3/2027', '1/16/2027;1/17/2027');

  expect(file).toMatchObject({ fileProblem: { cause: 'monthFirstDates', row: 3 }, records: [] });
});
