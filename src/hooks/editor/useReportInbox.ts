import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { closeReportContract, listReportsContract } from '@domain/editor/editorContracts';
import { getReportAction, type InboxReport } from '@domain/editor/inboxReport';

import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { callFunction } from '@/services/backend/callFunction';
import { queryClient } from '@/services/queryClient';
import { getUserQueryKey, useUser } from '@/stores/session';
import { showErrorToast, showToast, showToastForError } from '@/stores/toast';

import { useServices } from '../app/useServices';
import { getEditorQueryKey, refreshKind } from './editorQueries';

type Inbox = z.output<typeof listReportsContract.output>;

/** "applied" also runs the report's action. The server does not distinguish the two others. */
export type ReportOutcome = 'applied' | 'resolved' | 'dismissed';

const INBOX_STALE_TIME_MS = 60_000;

export function useReportInbox(): UseQueryResult<Inbox> {
  const { backend } = useServices();
  return useQuery({
    queryKey: getEditorQueryKey('reports'),
    queryFn: () => callFunction(backend, listReportsContract, {}),
    staleTime: INBOX_STALE_TIME_MS,
  });
}

function removeFromInbox(reportId: string): void {
  queryClient.setQueryData<Inbox>(
    getEditorQueryKey('reports'),
    (inbox) =>
      inbox && {
        reports: inbox.reports.filter(({ id }) => id !== reportId),
        totalCount: inbox.totalCount - 1,
      },
  );
}

function showCloseError(error: unknown): void {
  if (getRefusalReason(error) === 'reportChanged') {
    showErrorToast(translate('editor.refusals.reportChanged'));
  } else {
    showToastForError(error);
  }
}

export function useCloseReport(report: InboxReport): UseMutationResult<object, unknown, ReportOutcome> {
  const { backend } = useServices();
  const userId = useUser()?.id;
  const { id, createdAt } = report;
  const action = getReportAction(report);

  return useMutation({
    mutationFn: (outcome: ReportOutcome): Promise<object> =>
      callFunction(backend, closeReportContract, { id, createdAt, shouldApplyAction: outcome === 'applied' }),
    onSuccess: (_result, outcome) => {
      removeFromInbox(id);
      showToast(
        translate(
          outcome === 'applied' && action ? `editor.reports.actions.${action}.done` : 'editor.reports.closed',
        ),
      );
    },
    onError: showCloseError,
    onSettled: () => {
      refreshKind('places');
      void queryClient.invalidateQueries({ queryKey: getUserQueryKey(userId, 'reviews') });
    },
  });
}
