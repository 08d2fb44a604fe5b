import { doc, getDoc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore/lite';

import { fetchSavedEvents, sendSaveChange } from '@/services/backend/events';

import { buildEvent } from '../contentRecords';
import { createId, insertContent } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

const DENIED = { code: 'permission-denied' };

let owner;
let event;

async function insertEvent(overrides = {}) {
  const record = buildEvent({ id: createId(), ...overrides });
  await insertContent('events', record);
  return record;
}

function saveEvent(savedEvent, client = owner) {
  return sendSaveChange(client, owner.userId, { event: savedEvent, isSaved: true });
}

function unsaveEvent(savedEvent, client = owner) {
  return sendSaveChange(client, owner.userId, { event: savedEvent, isSaved: false });
}

beforeEach(async () => {
  [owner, event] = await Promise.all([createSignedInClient(), insertEvent()]);
});

describe('the owner', () => {
  it('has one saved event after a replayed save', async () => {
    await saveEvent(event);
    await saveEvent(event);

    expect(await fetchSavedEvents(owner, owner.userId)).toMatchObject([{ id: event.id }]);
  });

  it('has none after a replayed unsave', async () => {
    await saveEvent(event);
    await unsaveEvent(event);
    await unsaveEvent(event);

    expect(await fetchSavedEvents(owner, owner.userId)).toEqual([]);
  });

  it('still reads a saved event that is past and withdrawn', async () => {
    await saveEvent(await insertEvent({ active: false, startsAt: 1000, endsAt: 2000 }));

    expect(await fetchSavedEvents(owner, owner.userId)).toMatchObject([{ active: false, endsAt: 2000 }]);
  });

  it('reads more saved events than one query can name', async () => {
    await Promise.all(Array.from({ length: 31 }, async () => saveEvent(await insertEvent())));

    expect(await fetchSavedEvents(owner, owner.userId)).toHaveLength(31);
  });

  it('cannot save an event that does not exist', async () => {
    await expect(saveEvent({ id: createId() })).rejects.toMatchObject(DENIED);
  });

  it.each([
    ['an extra field', { note: 'text' }],
    ['a date of their own', { savedAt: Timestamp.fromMillis(0) }],
    ['an eventId that differs from the document id', { eventId: 'other' }],
    ['the userId of someone else', { userId: 'other' }],
  ])('cannot write %s', async (_description, overrides) => {
    const reference = doc(owner.firestore, 'savedEvents', `${owner.userId}_${event.id}`);
    const fields = { userId: owner.userId, eventId: event.id, savedAt: serverTimestamp(), ...overrides };

    await expect(setDoc(reference, fields)).rejects.toMatchObject(DENIED);
  });
});

describe.each([
  ['a guest', async () => createGuestClient()],
  ['another user', () => createSignedInClient()],
  ['an editor', () => createSignedInClient({ isEditor: true })],
])('%s', (_role, createClient) => {
  it.each([
    ['save for the owner', (client) => saveEvent(event, client)],
    ['unsave for the owner', (client) => unsaveEvent(event, client)],
    ['list the saved events of the owner', (client) => fetchSavedEvents(client, owner.userId)],
    [
      'read one of them',
      ({ firestore }) => getDoc(doc(firestore, 'savedEvents', `${owner.userId}_${event.id}`)),
    ],
  ])('cannot %s', async (_description, sendRequest) => {
    await saveEvent(event);

    await expect(sendRequest(await createClient())).rejects.toMatchObject(DENIED);
  });
});
