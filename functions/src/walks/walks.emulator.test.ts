import { callFunction } from '@/services/backend/callFunction';

import {
  cancelWalkContract,
  proposeWalkContract,
  respondWalkContract,
} from '../../../domain/walks/walkContracts';
import { createId, insertPlace, insertRedZone, readRecord } from '../../../testing/emulator/admin';
import {
  buildRefusal,
  createClients,
  DAY_MS,
  insertFriendship,
  insertWalk,
} from '../../../testing/emulator/friends';
import { buildSquare } from '../../../testing/records';

// Outside the city, so that no zone of another test contains them.
const PARK_POSITION = { lat: 47.5, lon: 7.5 };
const ZONE_POSITION = { lat: 47.6, lon: 7.6 };
const UNAVAILABLE = buildRefusal('walkUnavailable');

let host, friend, stranger, placeId;

beforeEach(async () => {
  [host, friend, stranger] = await createClients('Camille', 'Léo', 'Noah');
  await insertFriendship(host, friend);
  placeId = await insertPlace({ name: 'Parc Bertrand', ...PARK_POSITION });
});

async function proposeWalk(overrides = {}, client = host) {
  const proposal = {
    walkId: createId(),
    placeId,
    startsAt: Date.now() + DAY_MS,
    note: '',
    inviteeIds: [friend.userId],
    ...overrides,
  };
  await callFunction(client, proposeWalkContract, proposal);
  return readRecord(`walks/${proposal.walkId}`);
}

function respondToWalk(client, walkId, response = 'accepted') {
  return callFunction(client, respondWalkContract, { walkId, response });
}

describe('proposeWalk', () => {
  it('stores the place, the note and the participants, with the host accepted', async () => {
    expect(await proposeWalk({ note: ' Près de la fontaine ' })).toMatchObject({
      place: { name: 'Parc Bertrand', lat: 47.5, lon: 7.5 },
      note: 'Près de la fontaine',
      participants: [
        { displayName: 'Camille', response: 'accepted' },
        { displayName: 'Léo', response: 'unanswered' },
      ],
    });
  });

  it('invites a friend once when listed twice', async () => {
    const walk = await proposeWalk({ inviteeIds: [friend.userId, friend.userId] });

    expect(walk.participantIds).toEqual([host.userId, friend.userId]);
  });

  it('keeps the responses when the call is repeated', async () => {
    const { id: walkId, startsAt } = await proposeWalk();
    await respondToWalk(friend, walkId);

    expect((await proposeWalk({ walkId, startsAt })).participants[1].response).toBe('accepted');
  });

  it('stores the edits of a retry', async () => {
    const { id: walkId } = await proposeWalk({ note: 'Près de la fontaine' });

    expect((await proposeWalk({ walkId, note: 'Près du kiosque' })).note).toBe('Près du kiosque');
  });

  it('resets the responses when a retry changes the start', async () => {
    const { id: walkId, startsAt } = await proposeWalk();
    await respondToWalk(friend, walkId);

    const walk = await proposeWalk({ walkId, startsAt: startsAt + DAY_MS });

    expect(walk.participants[1].response).toBe('unanswered');
  });

  it('refuses the walkId of a cancelled walk', async () => {
    const walkId = await insertWalk(host, [friend], { isCancelled: true });

    await expect(proposeWalk({ walkId })).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses the walkId of another host', async () => {
    const { id: walkId } = await proposeWalk();

    await expect(proposeWalk({ walkId, inviteeIds: [host.userId] }, friend)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  it('refuses an invitee whose request is only pending', async () => {
    await insertFriendship(host, stranger, 'pending');

    await expect(proposeWalk({ inviteeIds: [friend.userId, stranger.userId] })).rejects.toMatchObject(
      buildRefusal('inviteeNotFriend'),
    );
  });

  it.each([
    ['startInPast', -1000],
    ['startTooFar', 61 * DAY_MS],
  ])('refuses with %s', async (reason, offsetMs) => {
    await expect(proposeWalk({ startsAt: Date.now() + offsetMs })).rejects.toMatchObject(
      buildRefusal(reason),
    );
  });

  it.each([
    ['a restaurant', { category: 'restaurant' }],
    ['an unpublished park', { active: false }],
  ])('refuses %s', async (_description, overrides) => {
    placeId = await insertPlace({ ...PARK_POSITION, ...overrides });

    await expect(proposeWalk()).rejects.toMatchObject(buildRefusal('placeUnavailable'));
  });

  it('refuses a place inside a red zone', async () => {
    await insertRedZone({ polygon: buildSquare(ZONE_POSITION) });
    placeId = await insertPlace(ZONE_POSITION);

    await expect(proposeWalk()).rejects.toMatchObject(buildRefusal('placeInRedZone'));
  });

  it('rejects a note of more than 140 characters', async () => {
    await expect(proposeWalk({ note: 'a'.repeat(141) })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  it('rejects the eleventh walk of a day', async () => {
    for (let index = 0; index < 10; index += 1) {
      await proposeWalk();
    }

    await expect(proposeWalk()).rejects.toMatchObject({ code: 'functions/resource-exhausted' });
  });
});

describe('respondWalk', () => {
  it('keeps both responses of two invitees who answer concurrently', async () => {
    const walkId = await insertWalk(host, [friend, stranger]);

    await Promise.all([respondToWalk(friend, walkId), respondToWalk(stranger, walkId, 'declined')]);

    const { participants } = await readRecord(`walks/${walkId}`);
    expect(participants.map(({ response }) => response)).toEqual(['accepted', 'accepted', 'declined']);
  });

  it('refuses the host', async () => {
    const walkId = await insertWalk(host, [friend]);

    await expect(respondToWalk(host, walkId, 'declined')).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses a user who is not invited', async () => {
    const walkId = await insertWalk(host, [friend]);

    await expect(respondToWalk(stranger, walkId)).rejects.toMatchObject(UNAVAILABLE);
  });

  it.each([
    ['cancelled', { isCancelled: true }],
    ['ended', { startsAt: 1_700_000_000_000 }],
  ])('refuses a walk that is %s', async (_description, overrides) => {
    const walkId = await insertWalk(host, [friend], overrides);

    await expect(respondToWalk(friend, walkId)).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('cancelWalk', () => {
  it('marks the walk of the host as cancelled', async () => {
    const walkId = await insertWalk(host, [friend]);

    await callFunction(host, cancelWalkContract, { walkId });

    expect(await readRecord(`walks/${walkId}`)).toMatchObject({ isCancelled: true });
  });

  it('refuses an invitee', async () => {
    const walkId = await insertWalk(host, [friend]);

    await expect(callFunction(friend, cancelWalkContract, { walkId })).rejects.toMatchObject(UNAVAILABLE);
  });
});
