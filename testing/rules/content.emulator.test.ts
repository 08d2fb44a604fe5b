import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { adminFirestore, createId, insertContent } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

const DENIED = { code: 'permission-denied' };

const CLIENT_FACTORIES = [
  ['a guest', async () => createGuestClient()],
  ['an owner', () => createSignedInClient()],
  ['an editor', () => createSignedInClient({ isEditor: true })],
];

describe.each(['places', 'redZones', 'events', 'infoArticles', 'promotions'])('%s', (collectionName) => {
  let recordId;

  beforeAll(async () => {
    recordId = await insertContent(collectionName, { id: createId(), active: true });
  });

  // The record is incomplete, so a function that reads the collection in a later test would log it.
  afterAll(() => adminFirestore.doc(`${collectionName}/${recordId}`).delete());

  describe.each(CLIENT_FACTORIES)('as %s', (_role, createClient) => {
    let firestore;

    beforeAll(async () => {
      ({ firestore } = await createClient());
    });

    it('allows reading a published record', async () => {
      const snapshot = await getDoc(doc(firestore, collectionName, recordId));

      expect(snapshot.get('active')).toBe(true);
    });

    it('denies creating a record', async () => {
      await expect(
        setDoc(doc(firestore, collectionName, createId()), { active: true }),
      ).rejects.toMatchObject(DENIED);
    });

    it('denies updating a record', async () => {
      await expect(
        updateDoc(doc(firestore, collectionName, recordId), { active: false }),
      ).rejects.toMatchObject(DENIED);
    });

    it('denies deleting a record', async () => {
      await expect(deleteDoc(doc(firestore, collectionName, recordId))).rejects.toMatchObject(DENIED);
    });
  });
});
