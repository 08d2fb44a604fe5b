import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ContentKind } from '@domain/editor/contentKinds';

import { ListRow } from '@/components/ui/ListRow';
import { useContent } from '@/hooks/content/useContent';
import { translate } from '@/locales/translate';
import { CONTENT_SOURCES } from '@/services/editor/editorRecords';

import { KIND_DEFINITIONS } from './kinds/kindDefinitions';

export function KindRow<Kind extends ContentKind>({ kind, now }: { kind: Kind; now: number }): ReactNode {
  const definition = KIND_DEFINITIONS[kind];
  const { records, status } = useContent(CONTENT_SOURCES[kind]);
  const statusText = translate(status === 'loading' ? 'common.loading' : 'editor.home.unavailable');
  return (
    <ListRow
      icon={definition.icon}
      tone={definition.tone}
      title={translate(`editor.kinds.${kind}.title`)}
      subtitle={status === 'ready' ? definition.summarize(records, now) : statusText}
      onPress={() => router.navigate(`/editor/${kind}`)}
    />
  );
}
