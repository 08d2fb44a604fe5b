import { buildEvent } from '../../testing/contentRecords';
import { keepNewestCopies, listUpcomingEvents, sortSavedEvents } from './agenda';

const NOW = 1000;

const EVENTS = [
  buildEvent({ id: 'oldest', startsAt: 100, endsAt: 200 }),
  buildEvent({ id: 'future', startsAt: 3000, endsAt: 4000 }),
  buildEvent({ id: 'withdrawn', startsAt: 2000, endsAt: 4000, active: false }),
  buildEvent({ id: 'just-ended', startsAt: 500, endsAt: 1000 }),
  buildEvent({ id: 'under-way', startsAt: 400, endsAt: 1001 }),
];

it('lists the events under way and the future ones by start', () => {
  expect(listUpcomingEvents(EVENTS, NOW).map(({ id }) => id)).toEqual(['under-way', 'future']);
});

it('sorts past saved events last, from the most recent', () => {
  expect(sortSavedEvents(EVENTS, NOW).map(({ id }) => id)).toEqual([
    'under-way',
    'withdrawn',
    'future',
    'just-ended',
    'oldest',
  ]);
});

it('keeps the copy of an event that was updated last', () => {
  const copies = [1, 3, 2].map((updatedAt) => buildEvent({ updatedAt }));

  expect(keepNewestCopies(copies)).toMatchObject([{ updatedAt: 3 }]);
});
