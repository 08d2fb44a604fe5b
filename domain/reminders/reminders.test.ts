import { listReminders } from './reminders';

const HOUR_MS = 3_600_000;

it('omits a reminder whose time has come', () => {
  expect(listReminders('event', [{ startsAt: 2 * HOUR_MS }], 0)).toEqual([]);
});

it('keeps only the 30 soonest reminders', () => {
  const subjects = Array.from({ length: 100 }, (_subject, index) => ({ startsAt: (102 - index) * HOUR_MS }));

  const reminders = listReminders('event', subjects, 0);

  expect(reminders).toHaveLength(30);
  expect(reminders.at(-1).deliverAt).toBe(30 * HOUR_MS);
});
