import {
  closeReportContract,
  convertArticleBodyContract,
  listReportsContract,
} from '../../../domain/editor/editorContracts';
import { saveContentContract } from '../../../domain/editor/saveContentContract';
import { callFunction } from '../../../src/services/backend/callFunction';
import { createId, insertContent } from '../../../testing/emulator/admin';
import {
  createGuestClient,
  createRevokedEditorClient,
  createSignedInClient,
} from '../../../testing/emulator/clients';
import { buildPlace } from '../../../testing/records';

const REPORT = {
  subjectType: 'place',
  subjectId: 'gone',
  reason: 'closed',
  message: '',
  proposedPolicy: null,
};

async function createCloseInput() {
  const id = await insertContent('reports', { ...REPORT, id: createId(), createdAt: 1000 });
  return { id, createdAt: 1000, shouldApplyAction: true };
}

describe.each([
  {
    contract: saveContentContract,
    createInput: () => ({ kind: 'places', id: createId(), expectedVersion: null, fields: buildPlace() }),
  },
  { contract: convertArticleBodyContract, createInput: () => ({ body: 'Texte', targetFormat: 'html' }) },
  { contract: listReportsContract, createInput: () => ({}) },
  { contract: closeReportContract, createInput: createCloseInput },
])('$contract.name', ({ contract, createInput }) => {
  it.each([
    ['a guest', 'functions/unauthenticated', createGuestClient],
    ['an owner', 'functions/permission-denied', () => createSignedInClient()],
    ['a revoked editor', 'functions/permission-denied', createRevokedEditorClient],
    ['an editor', 'success', () => createSignedInClient({ isEditor: true })],
  ])('answers %s with %s', async (_role, expectedOutcome, createClient) => {
    const outcome = await callFunction(await createClient(), contract, await createInput()).then(
      () => 'success',
      (error) => error.code,
    );

    expect(outcome).toBe(expectedOutcome);
  });
});
