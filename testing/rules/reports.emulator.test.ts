import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';

import { createId, insertContent } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

const DENIED = { code: 'permission-denied' };

let reporter;
let editor;
let report;
let reportId;

beforeAll(async () => {
  [reporter, editor] = await Promise.all([false, true].map((isEditor) => createSignedInClient({ isEditor })));
  report = {
    reporterId: reporter.userId,
    subjectType: 'place',
    subjectId: createId(),
    reason: 'closed',
    message: '',
    proposedPolicy: null,
  };
  reportId = await insertContent('reports', { ...report, id: createId(), createdAt: Date.now() });
});

it('allows an editor to read a report', async () => {
  expect((await getDoc(doc(editor.firestore, 'reports', reportId))).get('reason')).toBe('closed');
});

it.each([
  ['a guest', () => createGuestClient()],
  ['the reporter', () => reporter],
])('denies reading a report to %s', async (_role, getClient) => {
  await expect(getDoc(doc(getClient().firestore, 'reports', reportId))).rejects.toMatchObject(DENIED);
});

describe.each([
  ['a guest', () => createGuestClient()],
  ['the reporter', () => reporter],
  ['an editor', () => editor],
])('as %s', (_role, getClient) => {
  it('denies a creation, which would bypass the rate limit', async () => {
    const reference = doc(
      getClient().firestore,
      'reports',
      `${reporter.userId}_place_${report.subjectId}_closed`,
    );

    await expect(setDoc(reference, { ...report, createdAt: serverTimestamp() })).rejects.toMatchObject(
      DENIED,
    );
  });

  it('denies an update', async () => {
    const reference = doc(getClient().firestore, 'reports', reportId);

    await expect(updateDoc(reference, { message: 'Edited' })).rejects.toMatchObject(DENIED);
  });

  it('denies a deletion', async () => {
    await expect(deleteDoc(doc(getClient().firestore, 'reports', reportId))).rejects.toMatchObject(DENIED);
  });
});
