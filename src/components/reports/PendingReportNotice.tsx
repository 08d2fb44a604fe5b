import type { ReactNode } from 'react';

import { PendingSyncTag } from '@/components/sync/PendingSyncTag';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { usePendingItems } from '@/stores/syncQueue';
import { colors } from '@/theme/theme';

/** Shows only while the user's report about `subjectId` is in the queue. */
export function PendingReportNotice({ subjectId }: { subjectId: string }): ReactNode {
  const isPending = usePendingItems().some(
    ({ action }) => action.type === 'sendReport' && action.payload.report.subjectId === subjectId,
  );
  if (!isPending) {
    return null;
  }
  return (
    <Row isWrapping>
      <AppText variant="caption" color={colors.textSecondary}>
        {translate('reports.pending')}
      </AppText>
      <PendingSyncTag />
    </Row>
  );
}
