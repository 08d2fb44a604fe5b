import { focusManager, onlineManager } from '@tanstack/react-query';

import { getRetryDelayMs } from '@domain/sync/retryDelay';

import { translate } from '@/locales/translate';
import type { Backend } from '@/services/backend/backend';
import { getErrorCode, isRefusal } from '@/services/backend/backendErrors';
import { verifySession } from '@/services/sync/sessionChecks';

import { useSessionStore } from './session';
import { getActionLabel, getDefinition } from './syncActions/registry';
import { loadSyncQueue, type PendingItem, removeItem, useSyncQueueStore } from './syncQueue';
import { showErrorToast } from './toast';

const STALLED_FAILURE_COUNT = 4;

/** Resolves to false when the server refuses the action, and rejects when its answer is not definitive. */
async function sendItem(backend: Backend, { userId, action }: PendingItem): Promise<boolean> {
  try {
    await getDefinition(action.type).send(backend, userId, action.payload);
    return true;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    // An expired or revoked session is denied with the same code as a forbidden write.
    if (getErrorCode(error) === 'permission-denied') {
      await verifySession(backend, userId);
    }
    return false;
  }
}

/** Sends the item and removes it, unless the session changes meanwhile: it then waits for its user's return. */
async function processItem(backend: Backend, item: PendingItem, isSameSession: () => boolean): Promise<void> {
  const { userId, action } = item;
  const isAccepted = await sendItem(backend, item);
  if (isAccepted && isSameSession()) {
    await getDefinition(action.type).refresh?.(backend, userId, action.payload);
  }
  if (isSameSession()) {
    await removeItem(item);
    if (!isAccepted) {
      showErrorToast(translate('sync.refused', { action: getActionLabel(action) }));
    }
  }
}

function getNextItem(): PendingItem | undefined {
  const userId = useSessionStore.getState().user?.id;
  return useSyncQueueStore.getState().items.find((item) => item.userId === userId);
}

/** Sends the signed-in user's items in order, one at a time. Returns the function that stops it. */
export function startSyncQueueRunner(backend: Backend): () => void {
  let isStopped = false;
  let isRunning = false;
  let isRunRequested = false;
  let sessionVersion = 0;
  let failures: { itemId: number | undefined; count: number } = { itemId: undefined, count: 0 };
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function processItems(): Promise<void> {
    await loadSyncQueue();
    for (let item = getNextItem(); item && !isStopped && onlineManager.isOnline(); item = getNextItem()) {
      const startVersion = sessionVersion;
      useSyncQueueStore.setState({ activeItemId: item.id });
      await processItem(backend, item, () => !isStopped && sessionVersion === startVersion);
    }
  }

  function scheduleRetry(): void {
    if (isStopped) {
      return;
    }
    const item = getNextItem();
    failures = { itemId: item?.id, count: failures.itemId === item?.id ? failures.count + 1 : 1 };
    retryTimer = setTimeout(requestRun, getRetryDelayMs(failures.count));
    if (item && failures.count === STALLED_FAILURE_COUNT) {
      useSyncQueueStore.setState({ stalledItemId: item.id });
      showErrorToast(translate('sync.stalled', { action: getActionLabel(item.action) }));
    }
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      await processItems().catch(scheduleRetry);
    }
    isRunning = false;
    useSyncQueueStore.setState({ activeItemId: null });
  }

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) {
      void runWhileRequested();
    }
  }

  const unsubscribers = [
    onlineManager.subscribe(requestRun),
    focusManager.subscribe((isFocused) => isFocused && requestRun()),
    useSessionStore.subscribe(({ user }, previous) => {
      if (user?.id !== previous.user?.id) {
        sessionVersion += 1;
        requestRun();
      }
    }),
    useSyncQueueStore.subscribe(({ items, retryRequestCount }, previous) => {
      // A removal by the runner itself is no reason to skip the backoff of the next item.
      const hasNewWork = isRunning ? items.length > previous.items.length : items !== previous.items;
      if (hasNewWork || retryRequestCount !== previous.retryRequestCount) {
        requestRun();
      }
    }),
  ];
  requestRun();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
