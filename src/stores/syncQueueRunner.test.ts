import { focusManager, onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { FirebaseError } from 'firebase/app';

import { sendReport } from '@/services/backend/reports';
import { verifySession } from '@/services/sync/sessionChecks';

import {
  enqueueReport,
  killApp,
  listPendingSubjectIds,
  setUser,
  startRunner,
} from '../../testing/app/syncQueue';
import { useSessionStore } from './session';
import { useToastStore } from './toast';

jest.mock('@/services/backend/reports');
jest.mock('@/services/sync/sessionChecks');

const NETWORK_ERROR = new FirebaseError('unknown', 'Network request failed');
const DENIAL = new FirebaseError('permission-denied', 'Missing or insufficient permissions');

function listSends() {
  return sendReport.mock.calls.map(([, userId, { subjectId }]) => `${userId}:${subjectId}`);
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendReport.mockReset().mockResolvedValue(undefined);
  verifySession.mockReset().mockResolvedValue(undefined);
  await setUser('alice');
  await startRunner();
});

afterEach(killApp);

it('sends nothing offline, then everything in order on reconnection', async () => {
  onlineManager.setOnline(false);
  await enqueueReport('a');
  await enqueueReport('b');
  expect(listSends()).toEqual([]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSends()).toEqual(['alice:a', 'alice:b']);
});

it.each([
  'unknown',
  'functions/internal',
  'functions/unauthenticated',
  'functions/aborted',
  'functions/not-found',
])('keeps an item that fails with code %s', async (code) => {
  sendReport.mockRejectedValue(new FirebaseError(code, ''));

  await enqueueReport('a');

  expect(listPendingSubjectIds()).toEqual(['a']);
});

it('retries after 1, 2 and 4 seconds', async () => {
  sendReport.mockRejectedValue(NETWORK_ERROR);
  await enqueueReport('a');

  await jest.advanceTimersByTimeAsync(6999);
  expect(sendReport).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(sendReport).toHaveBeenCalledTimes(4);
});

it('skips the backoff on return to the foreground', async () => {
  sendReport.mockRejectedValueOnce(NETWORK_ERROR);
  await enqueueReport('a');

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingSubjectIds()).toEqual([]);
});

it('names a refused action in an error', async () => {
  sendReport.mockRejectedValueOnce(DENIAL);

  await enqueueReport('a');

  expect(useToastStore.getState().toast).toEqual({
    message: 'Signalement «\u00a0a\u00a0»\u00a0: l’envoi a été refusé.',
    isError: true,
  });
});

it('keeps a denied item when the session is not valid', async () => {
  sendReport.mockRejectedValue(DENIAL);
  verifySession.mockRejectedValue(DENIAL);

  await enqueueReport('a');

  expect(listPendingSubjectIds()).toEqual(['a']);
});

it('keeps an item that is denied after a change of account', async () => {
  let rejectSend;
  sendReport.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectSend = reject)));
  await enqueueReport('a');

  await setUser('bob');
  rejectSend(DENIAL);
  await jest.advanceTimersByTimeAsync(0);

  expect(listPendingSubjectIds()).toEqual(['a']);
});

it('holds an item until its own user signs in again', async () => {
  onlineManager.setOnline(false);
  await enqueueReport('a');
  await setUser('bob');
  onlineManager.setOnline(true);

  await enqueueReport('b');
  await setUser('alice');

  expect(listSends()).toEqual(['bob:b', 'alice:a']);
});

describe('under lost requests, lost responses, refusals, restarts and changes of account', () => {
  const USER_IDS = ['alice', 'bob'];
  const outcomesArbitrary = fc.array(fc.constantFrom('success', 'lostRequest', 'lostResponse'), {
    maxLength: 30,
  });
  const stepsArbitrary = fc.array(
    fc.constantFrom('enqueue', 'enqueue', 'enqueueRefused', 'restart', 'toggleNetwork', 'switchUser', 'wait'),
    { minLength: 10, maxLength: 40 },
  );

  /** Returns the writes that the server applied for each user. Repeating the last write has no effect. */
  function simulateServer(outcomes) {
    const writesByUser = { alice: [], bob: [] };
    sendReport.mockImplementation(async (_backend, _userId, { subjectId }) => {
      const outcome = outcomes.shift() ?? 'success';
      const isRefused = subjectId.startsWith('refused');
      const writes = writesByUser[useSessionStore.getState().user.id];
      if (outcome !== 'lostRequest' && !isRefused && writes.at(-1) !== subjectId) {
        writes.push(subjectId);
      }
      await new Promise((resolve) => setTimeout(resolve, 500));
      if (outcome !== 'success' || isRefused) {
        throw outcome === 'success' ? DENIAL : NETWORK_ERROR;
      }
    });
    return writesByUser;
  }

  /** Returns the actions that the server must accept for each user, in order. */
  async function runSteps(steps) {
    const expectedByUser = { alice: [], bob: [] };
    for (const [index, step] of steps.entries()) {
      const userId = useSessionStore.getState().user.id;
      const runStep = {
        enqueue() {
          expectedByUser[userId].push(`accepted${index}`);
          return enqueueReport(`accepted${index}`);
        },
        enqueueRefused: () => enqueueReport(`refused${index}`),
        restart() {
          killApp();
          return startRunner();
        },
        toggleNetwork: () => onlineManager.setOnline(!onlineManager.isOnline()),
        switchUser: () => setUser(USER_IDS.find((otherId) => otherId !== userId)),
        wait: () => jest.advanceTimersByTimeAsync(1200),
      }[step];
      await runStep();
    }
    return expectedByUser;
  }

  it('applies each accepted action once, in order, under its own account', async () => {
    const property = fc.asyncProperty(stepsArbitrary, outcomesArbitrary, async (steps, outcomes) => {
      const writesByUser = simulateServer([...outcomes]);

      const expectedByUser = await runSteps(steps);
      onlineManager.setOnline(true);
      for (const userId of USER_IDS) {
        await setUser(userId);
        await jest.runAllTimersAsync();
      }

      expect(writesByUser).toEqual(expectedByUser);
      expect(listPendingSubjectIds()).toEqual([]);
    });

    await fc.assert(property, { seed: 7, numRuns: 150 });
  });
});
