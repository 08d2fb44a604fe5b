import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore/lite';

import { getReportId, getReportReasons, reportFieldsSchema } from '@domain/reports/report';

import { sendReport } from '@/services/backend/reports';

import { createId } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

const DENIED = { code: 'permission-denied' };
const POLICY = { inside: true, terraceOnly: false, waterBowl: true, maxSize: null };

let reporter;
let otherUser;
let editor;
let report;

beforeAll(async () => {
  [reporter, otherUser, editor] = await Promise.all(
    [false, false, true].map((isEditor) => createSignedInClient({ isEditor })),
  );
});

beforeEach(() => {
  report = {
    subjectType: 'place',
    subjectId: createId(),
    reason: 'closed',
    message: '',
    proposedPolicy: null,
  };
});

function getReference(client, overrides = {}) {
  return doc(client.firestore, 'reports', getReportId(reporter.userId, { ...report, ...overrides }));
}

function writeReport(client, overrides = {}) {
  const fields = { ...report, reporterId: reporter.userId, createdAt: serverTimestamp(), ...overrides };
  return setDoc(getReference(client, overrides), fields);
}

it.each(
  reportFieldsSchema.shape.subjectType.options.flatMap((subjectType) =>
    getReportReasons(subjectType, subjectType === 'place').map((reason) => [subjectType, reason]),
  ),
)('allows a report on a %s for the reason %s', async (subjectType, reason) => {
  const fields = {
    ...report,
    subjectType,
    reason,
    proposedPolicy: reason === 'policyProposal' ? POLICY : null,
  };

  await expect(sendReport(reporter, reporter.userId, fields)).resolves.toBeUndefined();
});

it('allows a replay', async () => {
  await writeReport(reporter);

  await expect(writeReport(reporter)).resolves.toBeUndefined();
});

it('allows an editor to read a report', async () => {
  await writeReport(reporter);

  expect((await getDoc(getReference(editor))).get('reason')).toBe('closed');
});

describe.each([
  ['a guest', () => createGuestClient()],
  ['another user', () => otherUser],
])('as %s', (_role, getClient) => {
  it('denies writing the reporter’s report', async () => {
    await expect(writeReport(getClient())).rejects.toMatchObject(DENIED);
  });

  it('denies reading a report', async () => {
    await writeReport(reporter);

    await expect(getDoc(getReference(getClient()))).rejects.toMatchObject(DENIED);
  });
});

it('denies overwriting another reporter’s report', async () => {
  await writeReport(reporter);

  await expect(writeReport(otherUser, { reporterId: otherUser.userId })).rejects.toMatchObject(DENIED);
});

it.each([
  ['the reporter', () => reporter],
  ['an editor', () => editor],
])('denies a deletion by %s', async (_role, getClient) => {
  await writeReport(reporter);

  await expect(deleteDoc(getReference(getClient()))).rejects.toMatchObject(DENIED);
});

it.each([
  ['an unknown subject type', { subjectType: 'event' }],
  ['an unknown reason', { reason: 'boring' }],
  ['a message of 501 characters', { message: 'a'.repeat(501) }],
  ['a forged createdAt', { createdAt: Timestamp.fromMillis(0) }],
  ['an extra field', { status: 'resolved' }],
  ['a policy with another reason', { proposedPolicy: POLICY }],
  ['a proposal without a policy', { reason: 'policyProposal' }],
  [
    'a proposal with an unknown size',
    { reason: 'policyProposal', proposedPolicy: { ...POLICY, maxSize: 'xl' } },
  ],
])('denies %s', async (_description, overrides) => {
  await expect(writeReport(reporter, overrides)).rejects.toMatchObject(DENIED);
});
