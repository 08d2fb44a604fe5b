import { useEffect } from 'react';

import { startSyncQueueRunner } from '@/stores/syncQueueRunner';

import { useServices } from '../app/useServices';

export function useSyncQueueRunner(): void {
  const { backend } = useServices();
  useEffect(() => startSyncQueueRunner(backend), [backend]);
}
