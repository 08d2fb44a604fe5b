import { runCallable } from '../../../testing/emulator/inProcessFunctions';

afterEach(() => {
  jest.restoreAllMocks();
});

it('gives a guest the time of the server', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  expect(await runCallable('getServerTime', undefined, null)).toEqual({ now: 1_800_000_000_000 });
});
