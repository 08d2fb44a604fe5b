import { collection, getDocs } from 'firebase/firestore/lite';
import { Timestamp } from 'firebase-admin/firestore';

import {
  applyImportContract,
  exportPlacesContract,
  previewImportContract,
} from '../../../domain/import/importContracts';
import { callFunction } from '../../../src/services/backend/callFunction';
import { adminFirestore, createId, insertPlace, readRecord } from '../../../testing/emulator/admin';
import {
  createGuestClient,
  createRevokedEditorClient,
  createSignedInClient,
} from '../../../testing/emulator/clients';
import { buildCsv, buildFeature, buildGeoJson, buildRing } from '../../../testing/importFiles';

const HEADER = 'nom;catégorie;lat;lon;description';

let editor;

beforeAll(async () => {
  editor = await createSignedInClient({ isEditor: true });
});

function previewFile(bytes, kind = 'places') {
  return callFunction(editor, previewImportContract, { kind, fileBase64: bytes.toString('base64') });
}

function applySlice(job, sliceIndex = 0) {
  return callFunction(editor, applyImportContract, { jobId: job.id, sliceIndex });
}

async function importFile(bytes, kind) {
  return applySlice((await previewFile(bytes, kind)).job);
}

async function findDocuments(name, collectionName = 'places', key = 'name') {
  return (await adminFirestore.collection(collectionName).where(key, '==', name).get()).docs;
}

describe.each([
  ['previewImport', previewImportContract, { kind: 'places', fileBase64: '' }],
  ['applyImport', applyImportContract, { jobId: 'job', sliceIndex: 0 }],
  ['exportPlaces', exportPlacesContract, {}],
])('%s', (_, contract, input) => {
  it.each([
    ['a guest', createGuestClient, 'functions/unauthenticated'],
    ['an owner', createSignedInClient, 'functions/permission-denied'],
    ['a revoked editor', createRevokedEditorClient, 'functions/permission-denied'],
  ])('rejects %s', async (_role, createClient, code) => {
    await expect(callFunction(await createClient(), contract, input)).rejects.toMatchObject({ code });
  });
});

it.each([
  [{ kind: 'streets', fileBase64: '' }, previewImportContract],
  [{ kind: 'places', fileBase64: '', mapping: { ratingSum: 'A' } }, previewImportContract],
  [{ jobId: '../users', sliceIndex: 0 }, applyImportContract],
  [{ jobId: 'job', sliceIndex: -1 }, applyImportContract],
])('rejects the input %j', async (input, contract) => {
  await expect(callFunction(editor, contract, input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

it.each(['imports/places/importBaselines', 'importJobs/job/importSlices'])(
  'lets no client read %s',
  async (path) => {
    await expect(getDocs(collection(editor.firestore, path))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

it('previews the four counts and writes no content', async () => {
  const [unchanged, changed, added] = [createId(), createId(), createId()];
  await importFile(buildCsv(HEADER, `${unchanged};parc;46.2;6.14;`, `${changed};parc;46.2;6.14;`));

  const preview = await previewFile(
    buildCsv(
      HEADER,
      `${unchanged};parc;46.2;6.14;`,
      `${changed};parc;46.2;6.14;Ombragé`,
      `${added};parc;46.2;6.14;`,
      'A;parc;;;',
    ),
  );

  expect(preview).toMatchObject({
    counts: { new: 1, changed: 1, unchanged: 1, refused: 1 },
    sample: [
      { row: 3, status: 'changed', label: changed },
      { row: 4, status: 'new', label: added },
    ],
    refusals: [{ row: 5, cause: 'missingCoordinates' }],
  });
  expect(await findDocuments(added)).toEqual([]);
});

it('previews a file over 5 MB as too large', async () => {
  const preview = await previewFile(Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));

  expect(preview).toMatchObject({ fileProblem: { cause: 'fileTooLarge' }, job: null });
});

it('creates a published, unverified place with no policy and no rating', async () => {
  const name = createId();

  await importFile(buildCsv(HEADER, `${name};bar;46.2;6.14;`));

  expect((await findDocuments(name))[0].data()).toMatchObject({
    active: true,
    policy: null,
    verifiedAt: null,
    ratingSum: 0,
    ratingCount: 0,
    editVersion: 1,
    updatedAt: expect.any(Timestamp),
  });
});

it('stores the dates of an event as timestamps', async () => {
  const title = createId();

  await importFile(
    buildCsv('titre;type;adresse;lat;lon;début;fin', `${title};social;Quai;46.2;6.14;16.01.2027 10h30;12h`),
    'events',
  );

  expect((await findDocuments(title, 'events', 'title'))[0].get('startsAt').toDate()).toEqual(
    new Date('2027-01-16T09:30Z'),
  );
});

it('finds a zone with an exclusion unchanged the second time', async () => {
  const bytes = buildGeoJson(
    buildFeature({ nom: createId() }, 'Polygon', [buildRing(), buildRing(6.1405, 46.2005, 0.001)]),
  );
  await importFile(bytes, 'red-zones');

  expect(await previewFile(bytes, 'red-zones')).toMatchObject({ counts: { unchanged: 1 }, job: null });
});

it('keeps ratings, photos, unpublishing and a correction made since the preview', async () => {
  const name = createId();
  await importFile(buildCsv(HEADER, `${name};bar;46.2;6.14;Ancien`));
  const { job } = await previewFile(buildCsv(HEADER, `${name};restaurant;46.2;6.14;Nouveau`));
  const [{ ref }] = await findDocuments(name);
  const edits = {
    ratingSum: 9,
    ratingCount: 2,
    photos: [`servePhoto/${'a'.repeat(20)}`],
    active: false,
    description: 'Corrigé',
  };
  await ref.update(edits);

  await applySlice(job);

  expect(await readRecord(ref.path)).toMatchObject({ ...edits, category: 'restaurant', editVersion: 2 });
});

it('returns the same counts for a slice that is sent twice', async () => {
  const { job } = await previewFile(buildCsv(HEADER, `${createId()};parc;46.2;6.14;`));

  const results = [await applySlice(job), await applySlice(job)];

  expect(results.map(({ counts }) => counts.new)).toEqual([1, 1]);
});

it('offers only the remaining rows after an interruption', async () => {
  const bytes = buildCsv(HEADER, ...Array.from({ length: 205 }, () => `${createId()};parc;46.2;6.14;`));
  await applySlice((await previewFile(bytes)).job, 0);

  expect((await previewFile(bytes)).counts).toEqual({ new: 5, changed: 0, unchanged: 200, refused: 0 });
});

it('refuses an expired job', async () => {
  const { job } = await previewFile(buildCsv(HEADER, `${createId()};parc;46.2;6.14;`));
  await adminFirestore
    .doc(`importJobs/${job.id}/importSlices/0`)
    .update({ expiresAt: Timestamp.fromMillis(0) });

  await expect(applySlice(job)).rejects.toMatchObject({ details: { reason: 'importExpired' } });
});

it('applies a policy that was filled in an export', async () => {
  const placeId = await insertPlace({ category: 'bar', address: 'Quai 1' });
  const { csv } = await callFunction(editor, exportPlacesContract, {});
  const [header, ...rows] = csv.split('\r\n');
  const row = rows.find((line) => line.startsWith(placeId));

  await importFile(buildCsv(header, row.replace('Quai 1;;;;;', 'Quai 1;;oui;;oui;petit')));

  expect((await readRecord(`places/${placeId}`)).policy).toEqual({
    inside: true,
    terraceOnly: false,
    waterBowl: true,
    maxSize: 's',
  });
});
