import { saveContentContract } from '../../../domain/editor/saveContentContract';
import { callFunction } from '../../../src/services/backend/callFunction';
import { placeSource } from '../../../src/services/content/placeSource';
import { fetchContent } from '../../../src/services/content/fetchContent';
import { fetchUnpublishedRecords } from '../../../src/services/editor/editorRecords';
import { adminFirestore, createId, insertPlace, readRecord } from '../../../testing/emulator/admin';
import { createGuestClient, createSignedInClient } from '../../../testing/emulator/clients';
import { buildPlace, buildRedZone, buildSquare, ZONE_CENTER } from '../../../testing/records';

const CONFLICT = { code: 'functions/failed-precondition', details: { reason: 'versionConflict' } };
const INVALID = { code: 'functions/invalid-argument' };

const ARTICLE = {
  section: 'laws',
  title: 'La laisse',
  summary: '',
  phone: null,
  order: 10,
  locale: 'fr',
  sourceUrl: null,
  verifiedAt: null,
  active: true,
};

const PROMOTION = {
  businessName: 'Au Poil',
  category: 'grooming',
  title: 'Premier bain',
  discountText: '−20 %',
  details: '',
  code: null,
  isExclusive: false,
  startsAt: 1000,
  endsAt: 2000,
  active: true,
};

let editor;

beforeAll(async () => {
  editor = await createSignedInClient({ isEditor: true });
});

function saveRecord(kind, id, expectedVersion, fields) {
  return callFunction(editor, saveContentContract, { kind, id, expectedVersion, fields });
}

function savePlace(id, expectedVersion, overrides = {}) {
  return saveRecord('places', id, expectedVersion, buildPlace(overrides));
}

async function insertPhoto(fields = {}) {
  const { id } = await adminFirestore.collection('photos').add({ ownerId: null, ...fields });
  return { photoPath: `servePhoto/${id}`, documentPath: `photos/${id}` };
}

describe('creating', () => {
  it('creates a place without ratings, whatever counters the request holds', async () => {
    const id = createId();

    await savePlace(id, null, { ratingSum: 50, ratingCount: 10 });

    expect(await readRecord(`places/${id}`)).toMatchObject({
      active: true,
      editVersion: 1,
      ratingSum: 0,
      ratingCount: 0,
    });
  });

  it('writes once when the same request arrives twice', async () => {
    const id = createId();

    await Promise.all([savePlace(id, null), savePlace(id, null)]);

    expect(await readRecord(`places/${id}`)).toMatchObject({ editVersion: 1 });
  });

  it('updates the record when the form was edited after a lost response', async () => {
    const id = createId();
    await savePlace(id, null);

    await savePlace(id, null, { name: 'Parc Bertrand' });

    expect(await readRecord(`places/${id}`)).toMatchObject({ name: 'Parc Bertrand', editVersion: 2 });
  });
});

describe('updating', () => {
  it('leaves the rating counters alone', async () => {
    const id = await insertPlace({ ratingSum: 9, ratingCount: 2 });

    await savePlace(id, 1, { name: 'Parc Bertrand' });

    expect(await readRecord(`places/${id}`)).toMatchObject({
      name: 'Parc Bertrand',
      ratingSum: 9,
      ratingCount: 2,
    });
  });

  it('refuses a save that started from an older version', async () => {
    const id = await insertPlace();
    await savePlace(id, 1, { name: 'Premier' });

    await expect(savePlace(id, 1, { name: 'Second' })).rejects.toMatchObject(CONFLICT);
    expect(await readRecord(`places/${id}`)).toMatchObject({ name: 'Premier' });
  });

  it('accepts exactly one of two simultaneous saves', async () => {
    const id = await insertPlace();

    const results = await Promise.allSettled([
      savePlace(id, 1, { name: 'A' }),
      savePlace(id, 1, { name: 'B' }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts the retry of a save that succeeded', async () => {
    const id = await insertPlace();
    await savePlace(id, 1, { verifiedAt: 5000 });

    await savePlace(id, 1, { verifiedAt: 5000 });

    expect(await readRecord(`places/${id}`)).toMatchObject({ verifiedAt: 5000, editVersion: 2 });
  });

  it('refuses a record that does not exist', async () => {
    await expect(savePlace(createId(), 1)).rejects.toMatchObject({ details: { reason: 'recordMissing' } });
  });
});

describe('publishing', () => {
  it("removes an unpublished place from an owner's phone at its next refresh", async () => {
    const id = await insertPlace();
    const owner = createGuestClient();
    const snapshot = await fetchContent(owner, placeSource, { records: [], cursor: null });

    await savePlace(id, 1, { active: false });

    const { records } = await fetchContent(owner, placeSource, snapshot);
    expect(snapshot.records.map((place) => place.id)).toContain(id);
    expect(records.map((place) => place.id)).not.toContain(id);
  });

  it('republishes a place', async () => {
    const id = await insertPlace({ active: false });

    await savePlace(id, 1);

    expect(await readRecord(`places/${id}`)).toMatchObject({ active: true });
  });

  it('lists an unpublished promotion for an editor', async () => {
    const id = createId();

    await saveRecord('promotions', id, null, { ...PROMOTION, active: false });

    expect(await fetchUnpublishedRecords(editor, 'promotions')).toContainEqual(
      expect.objectContaining({ id, endsAt: 2000 }),
    );
  });
});

describe('validation', () => {
  const [southWest, southEast, northEast, northWest] = buildSquare(ZONE_CENTER);

  it.each([
    ['a blank name', 'places', buildPlace({ name: ' ' })],
    ['a zone of two points', 'redZones', buildRedZone({ polygon: [southWest, southEast] })],
    [
      'a self-crossing zone',
      'redZones',
      buildRedZone({ polygon: [southWest, northEast, southEast, northWest] }),
    ],
    ['an end before the start', 'promotions', { ...PROMOTION, endsAt: 500 }],
    ['a collection that is not content', 'users', buildPlace()],
  ])('rejects %s', async (_problem, kind, fields) => {
    await expect(saveRecord(kind, createId(), null, fields)).rejects.toMatchObject(INVALID);
  });
});

describe('photos', () => {
  it('cancels the expiry of an added photo', async () => {
    const { photoPath, documentPath } = await insertPhoto({ expiresAt: new Date() });

    await savePlace(createId(), null, { photos: [photoPath] });

    expect(await readRecord(documentPath)).not.toHaveProperty('expiresAt');
  });

  it('deletes a removed photo', async () => {
    const { photoPath, documentPath } = await insertPhoto();
    const id = await insertPlace({ photos: [photoPath] });

    await savePlace(id, 1, { photos: [] });

    expect(await readRecord(documentPath)).toBeNull();
  });

  it('keeps a removed photo that another place uses', async () => {
    const { photoPath, documentPath } = await insertPhoto();
    const id = await insertPlace({ photos: [photoPath] });
    await insertPlace({ photos: [photoPath] });

    await savePlace(id, 1, { photos: [] });

    expect(await readRecord(documentPath)).not.toBeNull();
  });

  it('drops the path of a photo that no longer exists', async () => {
    const id = createId();

    await savePlace(id, null, { photos: [`servePhoto/${'a'.repeat(20)}`] });

    expect(await readRecord(`places/${id}`)).toMatchObject({ photos: [] });
  });
});

describe('articles', () => {
  it.each([
    ['markdown', '## Titre\n\n**Gras**', '<h2>Titre</h2>\n<p><strong>Gras</strong></p>'],
    ['html', '<p onclick="run()">Texte</p><script>run()</script>', '<p>Texte</p>'],
  ])('stores a body in %s as sanitised HTML', async (bodyFormat, body, expectedHtml) => {
    const id = createId();

    await saveRecord('infoArticles', id, null, { ...ARTICLE, bodyFormat, body });

    expect(await readRecord(`infoArticles/${id}`)).toMatchObject({ body: expectedHtml });
  });

  it('refuses a body that sanitising empties', async () => {
    const request = saveRecord('infoArticles', createId(), null, {
      ...ARTICLE,
      body: '<script>run()</script>',
    });

    await expect(request).rejects.toMatchObject({ details: { reason: 'invalidBody' } });
  });
});
