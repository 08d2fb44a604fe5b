import { z } from 'zod';

import { entryStateSchema, INITIAL_ENTRY_STATE } from '@domain/alerts/detectEntries';

import { defineStoredValue } from '../storage/storedValue';
import { INITIAL_TRACKING_STATE, trackingStateSchema } from './backgroundTracking';

const monitorStateSchema = z.object({ entries: entryStateSchema, tracking: trackingStateSchema });

type MonitorState = z.infer<typeof monitorStateSchema>;

const storedState = defineStoredValue('zoneMonitor', 1, monitorStateSchema);

interface MonitorStateStore {
  read(): Promise<MonitorState>;
  update(changes: Partial<MonitorState>): Promise<void>;
}

/** Keeps the state in memory too, so that a device whose storage is full does not repeat an alert. */
export function createMonitorStateStore(): MonitorStateStore {
  let state: MonitorState | undefined;

  async function read(): Promise<MonitorState> {
    state ??= (await storedState.read()) ?? {
      entries: INITIAL_ENTRY_STATE,
      tracking: INITIAL_TRACKING_STATE,
    };
    return state;
  }

  async function update(changes: Partial<MonitorState>): Promise<void> {
    state = { ...(await read()), ...changes };
    await storedState.write(state).catch(console.warn);
  }

  return { read, update };
}
