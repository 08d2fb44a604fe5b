import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import type { ContentMetadata } from '@domain/records/fields';

import type { Backend } from '../backend/backend';
import { queryClient } from '../queryClient';
import { readContentCache, writeContentCache } from './contentCache';
import type { ContentSnapshot, ContentSource } from './contentSource';
import { fetchContent } from './fetchContent';

/** The records in memory: read once from the device, then replaced by each refresh that finds changes. */
export function getSnapshotQuery<Content extends ContentMetadata>(
  source: ContentSource<Content>,
): UseQueryOptions<ContentSnapshot<Content>> {
  return queryOptions<ContentSnapshot<Content>>({
    queryKey: ['content', source.collectionName, 'snapshot'],
    queryFn: () => readContentCache(source),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** Fetches changes from the server into the snapshot query and the device's cache. */
export function getRefreshQuery<Content extends ContentMetadata>(
  backend: Backend,
  source: ContentSource<Content>,
): UseQueryOptions<null> {
  return queryOptions<null>({
    queryKey: ['content', source.collectionName, 'refresh'],
    queryFn: async ({ signal }) => {
      const snapshotQuery = getSnapshotQuery(source);
      const snapshot = await queryClient.ensureQueryData(snapshotQuery);
      const nextSnapshot = await fetchContent(backend, source, snapshot);
      // A refresh that a newer one replaced must not overwrite the newer result.
      if (nextSnapshot !== snapshot && !signal.aborted) {
        queryClient.setQueryData(snapshotQuery.queryKey, nextSnapshot);
        // The records stay in memory when the device cannot store them.
        await writeContentCache(source, nextSnapshot).catch(console.warn);
      }
      return null;
    },
  });
}

/** Fetches the changes of `source` now, for use after an action that changed one of its records. */
export function refreshContent({
  collectionName,
}: Pick<ContentSource<ContentMetadata>, 'collectionName'>): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['content', collectionName, 'refresh'] });
}
