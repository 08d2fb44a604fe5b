import { getRetryDelayMs } from './retryDelay';

it('doubles the delay after each failure', () => {
  expect([1, 2, 3, 4].map(getRetryDelayMs)).toEqual([1000, 2000, 4000, 8000]);
});

it('never waits more than five minutes', () => {
  expect(getRetryDelayMs(5000)).toBe(300_000);
});
