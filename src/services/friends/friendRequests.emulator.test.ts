import {
  createClients,
  DAY_MS,
  insertBlock,
  insertFriendship,
  readFriendship,
  respondToRequest,
} from '../../../testing/emulator/friends';
import { sendFriendRequest } from './friendRequests';

let camille, leo;

beforeEach(async () => {
  [camille, leo] = await createClients('Camille', 'Léo');
});

function sendRequest(from, to, requestedAt = Date.now()) {
  return sendFriendRequest(from, from.userId, { toUserId: to.userId, requestedAt });
}

it('creates a pending request', async () => {
  await sendRequest(camille, leo);

  expect(await readFriendship(camille, leo)).toMatchObject({ fromUserId: camille.userId, status: 'pending' });
});

it.each(['pending', 'accepted'])(
  'succeeds without a change when replayed on a %s request',
  async (status) => {
    await insertFriendship(camille, leo, status);
    const friendship = await readFriendship(camille, leo);

    await sendRequest(camille, leo);

    expect(await readFriendship(camille, leo)).toEqual(friendship);
  },
);

it('ends concurrent opposite requests as one friendship', async () => {
  await Promise.all([sendRequest(camille, leo), sendRequest(leo, camille)]);

  expect(await readFriendship(camille, leo)).toMatchObject({ status: 'accepted' });
});

it('neither reopens a decline nor restarts its cooldown when a duplicate replays', async () => {
  const requestedAt = Date.now();
  await sendRequest(camille, leo, requestedAt);
  await respondToRequest(leo, camille, 'decline');
  const declinedFriendship = await readFriendship(camille, leo);

  await sendRequest(camille, leo, requestedAt);

  expect(await readFriendship(camille, leo)).toEqual(declinedFriendship);
});

it('does not reopen a decline with a duplicate that outlasted the cooldown in the queue', async () => {
  await insertFriendship(camille, leo, 'declined', Date.now() - 8 * DAY_MS);

  await sendRequest(camille, leo, Date.now() - 9 * DAY_MS);

  expect(await readFriendship(camille, leo)).toMatchObject({ status: 'declined' });
});

it('is refused during the cooldown', async () => {
  await insertFriendship(camille, leo, 'declined', Date.now() - DAY_MS);

  await expect(sendRequest(camille, leo)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('sends a new request after the cooldown', async () => {
  await insertFriendship(camille, leo, 'declined', Date.now() - 8 * DAY_MS);

  await sendRequest(leo, camille);

  expect(await readFriendship(camille, leo)).toMatchObject({ fromUserId: leo.userId, status: 'pending' });
});

it('is refused when the recipient has blocked the sender', async () => {
  await insertBlock(leo, camille);

  await expect(sendRequest(camille, leo)).rejects.toMatchObject({ code: 'permission-denied' });
});
