import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  NotificationOptions,
  NotificationPermission,
  PushGateway,
  ScheduledNotification,
} from '@/services/device/pushGateway';

export interface DeliveredNotification extends NotificationOptions {
  title: string;
  body: string;
}

export interface FakePushState {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  registerCallCount: number;
  /** Oldest first. Like the system, the fake delivers nothing without the permission. */
  delivered: DeliveredNotification[];
  scheduled: ScheduledNotification[];
  /** The url of the tapped notification that launched the app, until a handler receives it. */
  launchUrl: string | null;
}

export interface FakePush extends PushGateway {
  store: StoreApi<FakePushState>;
  tapNotification(notification: DeliveredNotification): void;
  /** Delivers the notifications that are scheduled at or before `now`. */
  deliverScheduled(now: number): void;
}

type TapHandler = Parameters<PushGateway['onReceive']>[0];

/** Returns a `PushGateway` that records its calls in `store`. */
export function createFakePush(initialState: Partial<FakePushState> = {}): FakePush {
  const store = createStore<FakePushState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    registerCallCount: 0,
    delivered: [],
    scheduled: [],
    launchUrl: null,
    ...initialState,
  }));
  const tapHandlers = new Set<TapHandler>();

  function deliverNotification(notification: DeliveredNotification): void {
    const { permission, delivered } = store.getState();
    if (permission === 'granted') {
      store.setState({ delivered: [...delivered, notification] });
    }
  }

  function removeScheduled(id: string): void {
    store.setState(({ scheduled }) => ({ scheduled: scheduled.filter((entry) => entry.id !== id) }));
  }

  return {
    store,

    getPermission: () => Promise.resolve(store.getState().permission),

    register() {
      store.setState(({ permission, promptAnswer, registerCallCount }) => ({
        permission: permission === 'undetermined' ? promptAnswer : permission,
        registerCallCount: registerCallCount + 1,
      }));
      return Promise.resolve(store.getState().permission);
    },

    onReceive(handler) {
      const { launchUrl } = store.getState();
      if (launchUrl !== null) {
        store.setState({ launchUrl: null });
        handler({ url: launchUrl });
      }
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },

    showLocal(title, body, options) {
      deliverNotification({ title, body, ...options });
      return Promise.resolve();
    },

    schedule(notification) {
      removeScheduled(notification.id);
      store.setState(({ scheduled }) => ({ scheduled: [...scheduled, notification] }));
      return Promise.resolve();
    },

    cancel(id) {
      removeScheduled(id);
      return Promise.resolve();
    },

    getScheduledIds: () => Promise.resolve(store.getState().scheduled.map(({ id }) => id)),

    tapNotification({ url }) {
      tapHandlers.forEach((handler) => handler({ url: url ?? null }));
    },

    deliverScheduled(now) {
      for (const { id, title, body, url, deliverAt } of store.getState().scheduled) {
        if (deliverAt <= now) {
          removeScheduled(id);
          deliverNotification({ title, body, url, channel: 'reminders' });
        }
      }
    },
  };
}
