import type { ContentKind } from '@domain/editor/contentKinds';

import { refreshContent } from '@/services/content/contentQueries';
import { queryClient } from '@/services/queryClient';
import { getUserQueryKey, useSessionStore } from '@/stores/session';

export function getEditorQueryKey(...parts: unknown[]): unknown[] {
  return getUserQueryKey(useSessionStore.getState().user?.id, 'editor', ...parts);
}

/** Refreshes every copy of `kind` on this phone, in the editor's screens and in the owner's. */
export function refreshKind(kind: ContentKind): void {
  void refreshContent({ collectionName: kind });
  for (const queryKey of [[kind], getEditorQueryKey('unpublished', kind), getEditorQueryKey('reports')]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
