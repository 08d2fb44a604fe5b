import { listNetworkContract } from '@domain/friends/friendContracts';

import { callFunction } from '@/services/backend/callFunction';

// A call whose token renewal hangs never reaches the SDK's own timeout.
jest.mock('firebase/functions', () => ({ httpsCallable: () => () => new Promise(() => undefined) }));
jest.useFakeTimers();

it('rejects after 30 seconds a call that never settles', async () => {
  const outcome = callFunction({}, listNetworkContract, null).catch((error) => error.name);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBe('TimeoutError');
});
