import { millisecondsInHour } from 'date-fns/constants';

import { listReminders } from './reminders';

it('omits a reminder that is already due', () => {
  expect(listReminders('event', [{ startsAt: 2 * millisecondsInHour }], 0)).toEqual([]);
});

it('keeps only the 30 soonest reminders', () => {
  const subjects = Array.from({ length: 100 }, (_subject, index) => ({
    startsAt: (102 - index) * millisecondsInHour,
  }));

  const reminders = listReminders('event', subjects, 0);

  expect(reminders).toHaveLength(30);
  expect(reminders.at(-1).deliverAt).toBe(30 * millisecondsInHour);
});
