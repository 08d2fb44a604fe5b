import { millisecondsInHour } from 'date-fns/constants';

/** How long before the start each kind of reminder is delivered. */
export const REMINDER_LEAD_HOURS = { event: 2, walk: 1 } as const;

/** iOS keeps at most 64 scheduled notifications, which the two kinds share. */
const MAX_REMINDERS_PER_KIND = 30;

export type ReminderKind = keyof typeof REMINDER_LEAD_HOURS;

export interface Reminder<Subject> {
  subject: Subject;
  deliverAt: number;
}

/** Returns the reminders of `subjects` that are still to be delivered, soonest first. */
export function listReminders<Subject extends { startsAt: number }>(
  kind: ReminderKind,
  subjects: readonly Subject[],
  now: number,
): Reminder<Subject>[] {
  return subjects
    .map((subject) => ({
      subject,
      deliverAt: subject.startsAt - REMINDER_LEAD_HOURS[kind] * millisecondsInHour,
    }))
    .filter(({ deliverAt }) => deliverAt > now)
    .sort((left, right) => left.deliverAt - right.deliverAt)
    .slice(0, MAX_REMINDERS_PER_KIND);
}
