import type { ReactNode } from 'react';

import type { ContentKind } from '@domain/editor/contentKinds';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useEditableRecord } from '@/hooks/editor/useEditableRecord';
import { translate } from '@/locales/translate';

import { MissingContentScreen } from './MissingContentScreen';
import { RecordForm } from './RecordForm';

export function ExistingRecordForm({ kind, recordId }: { kind: ContentKind; recordId: string }): ReactNode {
  const { data: record, error, refetch } = useEditableRecord(kind, recordId);
  if (record === undefined) {
    return (
      <Screen title={translate(`editor.kinds.${kind}.edit`)}>
        {error === null ? <Skeleton cardHeight={96} /> : <ErrorState error={error} onRetry={refetch} />}
      </Screen>
    );
  }
  return record === null ? <MissingContentScreen /> : <RecordForm kind={kind} initialRecord={record} />;
}
