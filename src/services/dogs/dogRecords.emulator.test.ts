import { buildDogFields } from '../../../testing/dogRecords';
import { createSignedInClient } from '../../../testing/emulator/clients';
import { insertDog } from '../../../testing/emulator/dogs';
import { createDog, fetchDogs } from './dogRecords';

let client;

beforeEach(async () => {
  client = await createSignedInClient();
});

async function fetchNames() {
  return (await fetchDogs(client, client.userId)).map(({ name }) => name).sort();
}

it('keeps both of two dogs created at the same time', async () => {
  await Promise.all(
    ['Nala', 'Pixel'].map((name) => createDog(client, client.userId, buildDogFields({ name }))),
  );

  expect(await fetchNames()).toEqual(['Nala', 'Pixel']);
});

it('creates no duplicate when it is retried', async () => {
  await createDog(client, client.userId, buildDogFields());

  await createDog(client, client.userId, buildDogFields());

  expect(await fetchNames()).toEqual(['Nala']);
});

it('updates the dog that a failed attempt created', async () => {
  await createDog(client, client.userId, buildDogFields());

  await createDog(client, client.userId, buildDogFields({ name: 'Luna' }), [buildDogFields()]);

  expect(await fetchNames()).toEqual(['Luna']);
});

it('rejects a sixth dog', async () => {
  for (const index of [0, 1, 2, 3, 4]) {
    await insertDog(client.userId, { index });
  }

  await expect(createDog(client, client.userId, buildDogFields({ name: 'Pixel' }))).rejects.toMatchObject({
    name: 'DogLimitError',
  });
});
