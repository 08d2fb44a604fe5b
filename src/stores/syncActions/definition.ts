import type { z } from 'zod';

import type { Backend } from '@/services/backend/backend';

/** One type of queued write. To add one, define it in its feature's file and list it in registry.ts. */
export interface SyncActionDefinition<Payload> {
  /** Validates the payload when it is enqueued and when it is read from storage. */
  schema: z.ZodType<Payload>;
  /** Names the action for the user, in the pending list and in errors. */
  getLabel: (payload: Payload) => string;
  /** Must be idempotent: it runs again when a response is lost or the app is killed. */
  send: (backend: Backend, userId: string, payload: Payload) => Promise<void>;
  /**
   * Updates the caches that show the result, usually with `refetchQuery`. The item stays pending until
   * this resolves, so the screen never falls back to older data. A rejection retries the item.
   */
  refresh?: (backend: Backend, userId: string, payload: Payload) => Promise<void>;
}
