import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ContentKind } from '@domain/editor/contentKinds';
import type { ContentMetadata } from '@domain/records/fields';

import { fetchEditableRecord } from '@/services/editor/editorRecords';

import { useServices } from '../app/useServices';
import { getEditorQueryKey } from './editorQueries';

/** Reads the record from the server once per visit, so that a form starts from its current version. */
export function useEditableRecord(kind: ContentKind, id: string): UseQueryResult<ContentMetadata | null> {
  const { backend } = useServices();
  return useQuery({
    queryKey: getEditorQueryKey('record', kind, id),
    queryFn: () => fetchEditableRecord(backend, kind, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}
