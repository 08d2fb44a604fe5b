import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { contentKindSchema } from '@domain/editor/contentKinds';

import { ExistingRecordForm } from '@/components/editor/ExistingRecordForm';
import { MissingContentScreen } from '@/components/editor/MissingContentScreen';
import { RecordForm } from '@/components/editor/RecordForm';

export default function RecordFormScreen(): ReactNode {
  const { kind: kindParameter, recordId } = useLocalSearchParams<{ kind: string; recordId: string }>();
  const kind = contentKindSchema.safeParse(kindParameter).data;
  if (kind === undefined) {
    return <MissingContentScreen />;
  }
  const key = `${kind}/${recordId}`;
  return recordId === 'new' ? (
    <RecordForm key={key} kind={kind} />
  ) : (
    <ExistingRecordForm key={key} kind={kind} recordId={recordId} />
  );
}
