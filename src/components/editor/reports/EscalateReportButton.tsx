import type { ReactNode } from 'react';

import { getDogOwnerId } from '@domain/dogs/dog';
import type { InboxReport } from '@domain/editor/inboxReport';

import { Button } from '@/components/ui/Button';
import { shareText } from '@/hooks/app/shareText';
import { translate } from '@/locales/translate';

/** Only an operator can act on an account, and needs its id, which closing the report discards. */
export function EscalateReportButton({ report }: { report: InboxReport }): ReactNode {
  const { subjectType, subjectId, subject, reason, message } = report;
  if (subject === null || (subjectType !== 'dog' && subjectType !== 'user')) {
    return null;
  }
  const summary = translate('editor.reports.escalation', {
    name: subject.ownerName ?? subject.name,
    userId: subjectType === 'dog' ? getDogOwnerId(subjectId) : subjectId,
    reason: translate(`reports.reasons.${reason}`),
  });
  return (
    <Button
      isSmall
      label={translate('editor.reports.escalate')}
      icon="share-outline"
      variant="secondary"
      onPress={() => shareText([summary, message].filter(Boolean).join('\n'))}
    />
  );
}
