import { createGuestClient } from '../../../testing/emulator/clients';
import { insertDog } from '../../../testing/emulator/dogs';
import { createClients, DAY_MS, fetchNetwork, insertFriendship } from '../../../testing/emulator/friends';

let camille, leo, ines, emile;

beforeEach(async () => {
  [camille, leo, ines, emile] = await createClients('Camille', 'Léo', 'Inès', 'Émile');
});

async function insertLeoDogs() {
  await insertDog(leo.userId, { name: 'Biscotte', matchable: true });
  await insertDog(leo.userId, { index: 1, name: 'Moka', matchable: false });
}

it('separates friends, received requests and sent requests', async () => {
  await insertFriendship(leo, camille);
  await insertFriendship(ines, camille, 'pending');
  await insertFriendship(camille, emile, 'pending');

  expect(await fetchNetwork(camille)).toMatchObject({
    friends: [{ displayName: 'Léo' }],
    receivedRequests: [{ displayName: 'Inès' }],
    sentRequests: [{ displayName: 'Émile' }],
    cooldowns: [],
  });
});

it('sorts friends in French alphabetical order', async () => {
  await Promise.all([leo, ines, emile].map((friend) => insertFriendship(camille, friend)));

  const { friends } = await fetchNetwork(camille);

  expect(friends.map(({ displayName }) => displayName)).toEqual(['Émile', 'Inès', 'Léo']);
});

it('shows a friend the dogs that are hidden from matching', async () => {
  await insertLeoDogs();
  await insertFriendship(camille, leo);

  expect((await fetchNetwork(camille)).friends[0].dogs).toMatchObject([
    { name: 'Biscotte' },
    { name: 'Moka' },
  ]);
});

it('shows no hidden dog to the sender of a request', async () => {
  await insertLeoDogs();
  await insertFriendship(camille, leo, 'pending');

  expect((await fetchNetwork(camille)).sentRequests[0].dogs).toMatchObject([{ name: 'Biscotte' }]);
});

it('gives both users the end of the cooldown, 7 days after the decline', async () => {
  const respondedAt = Date.now() - DAY_MS;
  await insertFriendship(camille, leo, 'declined', respondedAt);

  const endsAt = respondedAt + 7 * DAY_MS;
  expect((await fetchNetwork(camille)).cooldowns).toEqual([{ userId: leo.userId, endsAt }]);
  expect((await fetchNetwork(leo)).cooldowns).toEqual([{ userId: camille.userId, endsAt }]);
});

it('omits a decline older than 7 days', async () => {
  await insertFriendship(camille, leo, 'declined', Date.now() - 8 * DAY_MS);

  expect(await fetchNetwork(camille)).toEqual({
    friends: [],
    receivedRequests: [],
    sentRequests: [],
    cooldowns: [],
  });
});

it('rejects a guest', async () => {
  await expect(fetchNetwork(createGuestClient())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
