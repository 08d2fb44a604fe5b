import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ReportSubject } from '@/hooks/reports/useReportForm';
import { translate } from '@/locales/translate';

import { ReportSheet } from './ReportSheet';

/** Invites the user to propose the policy of a venue that has none. */
export function PolicyInvitation({ subject }: { subject: ReportSubject }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        icon="paw-outline"
        tone="green"
        title={translate('reports.invitationTitle')}
        message={translate('reports.invitationMessage')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet subject={subject} isPolicyProposal onClose={() => setIsOpen(false)} />}
    </>
  );
}
