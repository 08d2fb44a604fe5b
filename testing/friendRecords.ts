import { buildPlace } from './records';

export function buildContact(userId, displayName, dogNames = []) {
  const dogs = dogNames.map((name, index) => ({
    id: `${userId}_${index}`,
    name,
    breed: 'Beagle',
    sex: 'f',
    size: 'm',
    energy: 2,
    traits: ['playful'],
    photoUrl: null,
    ageYears: 3,
  }));
  return { userId, displayName, dogs, createdAt: Date.UTC(2027, 0, 1) };
}

export const LEO = buildContact('leo', 'Léo', ['Biscotte']);
export const INES = buildContact('ines', 'Inès', ['Rio', 'Plume']);

export function buildNetwork(overrides = {}) {
  return { friends: [], receivedRequests: [], sentRequests: [], cooldowns: [], ...overrides };
}

/** Returns a walk of tomorrow that Léo hosts, with Camille's `response`. */
export function buildWalk({ response = 'unanswered', ...overrides } = {}) {
  return {
    id: 'walk-1',
    hostId: 'leo',
    participants: [
      { userId: 'leo', displayName: 'Léo', response: 'accepted' },
      { userId: 'camille', displayName: 'Camille', response },
    ],
    place: buildPlace(),
    startsAt: Date.now() + 24 * 60 * 60 * 1000,
    note: '',
    isCancelled: false,
    createdAt: Date.now(),
    ...overrides,
  };
}
