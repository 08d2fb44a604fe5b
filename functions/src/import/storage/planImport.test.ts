import { buildCsv, parseFixture } from '../../../../testing/importFiles';
import { buildPlace } from '../../../../testing/records';
import { CONTENT_KINDS } from '../kinds/contentKinds';
import { matchRecords } from './matchRecords';
import { planImport, splitIntoSlices } from './planImport';

const HEADER = 'id;nom;catégorie;lat;lon;description';
const EXPORT_HEADER = 'id_cabot;version_cabot;description';

let storedRecords;

beforeEach(() => {
  storedRecords = new Map();
});

/** Plans the import of `lines`, and applies the plan to `storedRecords`. */
async function importLines(lines, kindName = 'places') {
  const kind = CONTENT_KINDS[kindName];
  const { records } = await parseFixture(buildCsv(...lines), kindName);
  const plan = planImport(matchRecords(records, storedRecords, kind), storedRecords, kind);
  for (const { record, changes, baseline } of plan.writes) {
    const fields = storedRecords.get(record.id)?.fields;
    storedRecords.set(record.id, {
      fields: { ...fields, ...changes, editVersion: (fields?.editVersion ?? 0) + 1 },
      baseline,
    });
  }
  return plan;
}

function getStoredFields() {
  return [...storedRecords.values()].map(({ fields }) => fields);
}

function editFirstRecord(changes) {
  const [fields] = getStoredFields();
  Object.assign(fields, changes, { editVersion: fields.editVersion + 1 });
}

function insertPlace(overrides) {
  storedRecords.set('place-1', { fields: buildPlace(overrides), baseline: {} });
}

describe('a publisher’s file', () => {
  it.each([
    ['renamed', '1;Pré', '1;Grand Pré;parc;46.2;6.14;'],
    ['moved far', '1;Pré', '1;Pré;parc;46.25;6.14;'],
    ['moved slightly without an id', ';Pré', ';Pré;parc;46.1996;6.14;'],
  ])('updates a place that was %s', async (_, firstCells, secondRow) => {
    await importLines([HEADER, `${firstCells};parc;46.2;6.14;`]);

    expect((await importLines([HEADER, secondRow])).counts).toMatchObject({ new: 0, changed: 1 });
  });

  it.each([
    ['only its id', '1;Bois;parc;46.25;6.14;'],
    ['only its name', '2;Pré;parc;46.25;6.14;'],
    ['the name and the position of a park, but is a restaurant', '2;Pré;restaurant;46.2001;6.14;'],
  ])('adds a place that shares %s', async (_, secondRow) => {
    await importLines([HEADER, '1;Pré;parc;46.2;6.14;']);

    expect((await importLines([HEADER, secondRow])).counts).toMatchObject({ new: 1, changed: 0 });
  });

  it('keeps a corrected field and updates the others', async () => {
    await importLines([HEADER, '1;Pre;parc;46.2;6.14;Ancien']);
    editFirstRecord({ name: 'Pré fleuri' });

    await importLines([HEADER, '1;PRE;parc;46.2;6.14;Nouveau']);

    expect(getStoredFields()).toMatchObject([{ name: 'Pré fleuri', description: 'Nouveau' }]);
  });

  it('keeps the fields for which a later file has no column', async () => {
    await importLines([HEADER, '1;Pré;parc;46.2;6.14;Ombragé']);

    await importLines(['nom;catégorie;lat;lon;clos', 'Pré;parc;46.2;6.14;oui']);

    expect(getStoredFields()).toMatchObject([{ description: 'Ombragé', isFenced: true }]);
  });

  it('only fills the empty fields of a place that an editor created', async () => {
    insertPlace({ name: 'Pré', lat: 46.2003, lon: 6.14 });

    await importLines([HEADER, '1;PRE;parc;46.2;6.14;Ombragé']);

    expect(getStoredFields()).toMatchObject([{ name: 'Pré', lat: 46.2003, description: 'Ombragé' }]);
  });

  it('moves an event that keeps its id and title', async () => {
    const header = 'id;titre;type;adresse;lat;lon;début;fin';
    await importLines([header, '1;Balade;social;Quai;46.2;6.14;16.01.2027;16.01.2027'], 'events');

    await importLines([header, '1;Balade;social;Quai;46.2;6.14;23.01.2027;23.01.2027'], 'events');

    expect(getStoredFields()).toMatchObject([{ startsAt: Date.parse('2027-01-22T23:00Z') }]);
  });

  it('is written in slices of 200 records', async () => {
    const rows = Array.from({ length: 401 }, (_, index) => `${index};Parc ${index};parc;46.2;6.14;`);

    const slices = splitIntoSlices(await importLines([HEADER, ...rows]));

    expect(slices.map(({ length }) => length)).toEqual([200, 200, 1]);
  });
});

describe('an edited export', () => {
  beforeEach(() => insertPlace({ description: 'Ancien' }));

  it('can be corrected and imported a second time', async () => {
    await importLines([EXPORT_HEADER, 'place-1;1;Premier']);

    await importLines([EXPORT_HEADER, 'place-1;1;Second']);

    expect(getStoredFields()).toMatchObject([{ description: 'Second' }]);
  });

  it('does not undo a later correction when it is imported again', async () => {
    await importLines([EXPORT_HEADER, 'place-1;1;Premier']);
    editFirstRecord({ description: 'Corrigé' });

    await importLines([EXPORT_HEADER, 'place-1;1;Premier']);

    expect(getStoredFields()).toMatchObject([{ description: 'Corrigé' }]);
  });

  it('is refused for a place that was edited after the export', async () => {
    editFirstRecord({ description: 'Corrigé' });

    const { refusals } = await importLines([EXPORT_HEADER, 'place-1;1;Ancien']);

    expect(refusals).toMatchObject([{ row: 2, cause: 'staleRecord' }]);
  });

  it('is refused when a second import corrects a field that was edited since the first', async () => {
    await importLines([EXPORT_HEADER, 'place-1;1;Premier']);
    editFirstRecord({ description: 'Corrigé' });

    const { refusals } = await importLines([EXPORT_HEADER, 'place-1;1;Second']);

    expect(refusals).toMatchObject([{ row: 2, cause: 'staleRecord' }]);
  });

  it('is refused for an unknown id', async () => {
    const { refusals } = await importLines([EXPORT_HEADER, 'place-2;1;Premier']);

    expect(refusals).toMatchObject([{ row: 2, cause: 'unknownRecord', value: 'place-2' }]);
  });

  it('is rejected when it has only some of the policy columns', async () => {
    const { fileProblem } = await parseFixture(buildCsv('id_cabot;intérieur', 'place-1;oui'));

    expect(fileProblem).toMatchObject({ cause: 'missingColumn', field: 'terraceOnly' });
  });
});
