import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ContentMetadata } from '@domain/records/fields';

import { getRefreshQuery, getSnapshotQuery } from '@/services/content/contentQueries';
import type { ContentSource } from '@/services/content/contentSource';

import { useServices } from '../app/useServices';

const NO_RECORDS: never[] = [];

export interface ContentState<Content> {
  records: readonly Content[];
  /** Ready as soon as the device has a copy, whether or not it can be refreshed. */
  status: 'loading' | 'error' | 'ready';
  error: Error | null;
  refresh: () => Promise<unknown>;
}

/** Returns the device's copy of `source` at once, and refreshes it on mount, foreground and reconnection. */
export function useContent<Content extends ContentMetadata>(
  source: ContentSource<Content>,
): ContentState<Content> {
  const { backend } = useServices();
  const { data: snapshot } = useQuery(getSnapshotQuery(source));
  const { error, refetch } = useQuery(getRefreshQuery(backend, source));
  // Joining a refresh in progress avoids paying twice for a first load.
  const refresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);

  if (snapshot !== undefined && (snapshot.cursor !== null || snapshot.records.length > 0)) {
    return { records: snapshot.records, status: 'ready', error, refresh };
  }
  return { records: NO_RECORDS, status: error === null ? 'loading' : 'error', error, refresh };
}
