import type { ReactNode } from 'react';

import doneIllustration from '@assets/illustrations/state-done.webp';

import { CLOCK_INTERVAL_MS } from '@/components/editor/kinds/kindDefinition';
import { ReportCard } from '@/components/editor/reports/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/hooks/app/goBack';
import { useNow } from '@/hooks/app/useNow';
import { useReportInbox } from '@/hooks/editor/useReportInbox';
import { translate } from '@/locales/translate';
import { showToastForError } from '@/stores/toast';

export default function ReportInboxScreen(): ReactNode {
  const { data: inbox, error, isFetching, refetch } = useReportInbox();
  const now = useNow(CLOCK_INTERVAL_MS);

  function renderInbox(): ReactNode {
    if (inbox === undefined) {
      return error === null ? (
        <Skeleton cardHeight={220} count={3} />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      );
    }
    if (inbox.totalCount === 0) {
      return (
        <EmptyState
          illustration={doneIllustration}
          title={translate('editor.reports.emptyTitle')}
          message={translate('editor.reports.emptyMessage')}
          action={{ label: translate('common.back'), variant: 'secondary', onPress: goBack }}
        />
      );
    }
    const remainingCount = inbox.totalCount - inbox.reports.length;
    return (
      <>
        {inbox.reports.map((report) => (
          <ReportCard key={report.id} report={report} now={now} />
        ))}
        {remainingCount > 0 && (
          <Notice
            icon="flag-outline"
            message={translate('editor.reports.remaining', { count: remainingCount })}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={translate('editor.reports.title')}
      headerAction={
        <IconButton
          icon="refresh-outline"
          label={translate('editor.reports.refresh')}
          isDisabled={isFetching}
          onPress={() => void refetch({ throwOnError: true }).catch(showToastForError)}
        />
      }
    >
      {renderInbox()}
    </Screen>
  );
}
