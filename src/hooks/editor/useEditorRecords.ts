import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ContentByKind, ContentKind } from '@domain/editor/contentKinds';
import { mergeRecordLists } from '@domain/editor/recordList';

import { CONTENT_SOURCES, fetchUnpublishedRecords } from '@/services/editor/editorRecords';

import { useServices } from '../app/useServices';
import { type ContentState, useContent } from '../content/useContent';
import { getEditorQueryKey } from './editorQueries';

/** Returns the published records from the device's copy, and the unpublished ones from the server. */
export function useEditorRecords<Kind extends ContentKind>(kind: Kind): ContentState<ContentByKind[Kind]> {
  const { backend } = useServices();
  const published = useContent(CONTENT_SOURCES[kind]);
  const { data, error, refetch } = useQuery({
    queryKey: getEditorQueryKey('unpublished', kind),
    queryFn: () => fetchUnpublishedRecords(backend, kind),
  });
  const records = useMemo(() => mergeRecordLists(published.records, data ?? []), [published.records, data]);

  return {
    records,
    status: published.status,
    error: published.error ?? error,
    refresh: () => Promise.all([published.refresh(), refetch()]),
  };
}
