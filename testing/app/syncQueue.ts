import { useSessionStore } from '@/stores/session';
import { enqueueAction, loadSyncQueue, useSyncQueueStore } from '@/stores/syncQueue';
import { startSyncQueueRunner } from '@/stores/syncQueueRunner';

let stopRunner;

export function startRunner() {
  stopRunner = startSyncQueueRunner({});
  return jest.advanceTimersByTimeAsync(0);
}

/** Drops everything that the queue holds in memory, as a kill does. */
export function killApp() {
  stopRunner?.();
  useSyncQueueStore.setState(useSyncQueueStore.getInitialState(), true);
}

export async function restartApp() {
  killApp();
  await loadSyncQueue();
}

export function setUser(id) {
  useSessionStore.setState({ user: id === null ? null : { id } });
  return jest.advanceTimersByTimeAsync(0);
}

/** Enqueues a report that `subjectId` identifies, and lets the runner start on it. */
export async function enqueueReport(subjectId) {
  const report = { subjectType: 'place', subjectId, reason: 'closed', message: '', proposedPolicy: null };
  await enqueueAction({ type: 'sendReport', payload: { subjectName: subjectId, report } });
  await jest.advanceTimersByTimeAsync(0);
}

export function listPendingSubjectIds() {
  return useSyncQueueStore.getState().items.map(({ action }) => action.payload.report.subjectId);
}
