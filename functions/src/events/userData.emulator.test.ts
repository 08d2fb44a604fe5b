import { callFunction } from '@/services/backend/callFunction';
import { fetchSavedEvents, sendSaveChange } from '@/services/backend/events';

import { deleteAccountContract, exportAccountDataContract } from '../../../domain/accounts/accountContracts';
import { buildEvent } from '../../../testing/contentRecords';
import { createId, insertContent, readRecord } from '../../../testing/emulator/admin';
import { createSignedInClient } from '../../../testing/emulator/clients';

let event;
let client;
let otherClient;

beforeEach(async () => {
  event = buildEvent({ id: createId() });
  await insertContent('events', event);
  client = await createSignedInClient();
  otherClient = await createSignedInClient();
  await sendSaveChange(client, client.userId, { event, isSaved: true });
  await sendSaveChange(otherClient, otherClient.userId, { event, isSaved: true });
});

it('deletes only the saved events of the deleted account', async () => {
  await callFunction(client, deleteAccountContract, null);

  expect(await readRecord(`savedEvents/${client.userId}_${event.id}`)).toBeNull();
  expect(await fetchSavedEvents(otherClient, otherClient.userId)).toMatchObject([{ id: event.id }]);
});

it('exports only the saved events of the caller', async () => {
  expect(await callFunction(client, exportAccountDataContract, null)).toMatchObject({
    savedEvents: [{ userId: client.userId, eventId: event.id, savedAt: expect.any(Number) }],
  });
});
