import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { contentKindSchema } from '@domain/editor/contentKinds';

import { MissingContentScreen } from '@/components/editor/MissingContentScreen';
import { RecordList } from '@/components/editor/RecordList';

export default function RecordListScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ kind: string; filter?: string }>();
  const kind = contentKindSchema.safeParse(parameters.kind).data;
  if (kind === undefined) {
    return <MissingContentScreen />;
  }
  return (
    <RecordList
      key={kind}
      kind={kind}
      initialFilter={parameters.filter === 'unverified' ? 'unverified' : null}
    />
  );
}
