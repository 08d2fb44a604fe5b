import { type FormikContextType, useFormik } from 'formik';

import type { DogPolicy } from '@domain/places/place';
import { isMessageRequired, type ReportReason, type ReportSubjectType } from '@domain/reports/report';

import { translate } from '@/locales/translate';

import { submitAction } from '../sync/submitAction';

const DEFAULT_POLICY: DogPolicy = { inside: true, terraceOnly: false, waterBowl: false, maxSize: null };

export interface ReportSubject {
  type: ReportSubjectType;
  id: string;
  name: string;
  /** Set for a restaurant or bar, whose policy the user can propose. */
  venue?: { policy: DogPolicy | null };
}

interface ReportValues {
  reason: ReportReason | null;
  message: string;
  policy: DogPolicy;
}

function validateValues({ reason, message }: ReportValues): Record<string, string> {
  if (reason === null) {
    return { reason: translate('reports.reasonRequired') };
  }
  return isMessageRequired(reason) && message.trim() === ''
    ? { message: translate('reports.messageRequired') }
    : {};
}

export function useReportForm(
  subject: ReportSubject,
  initialReason: ReportReason | null,
  onSubmitted: () => void,
): FormikContextType<ReportValues> {
  async function submitValues({ reason, message, policy }: ReportValues): Promise<void> {
    if (reason === null) {
      return;
    }
    const proposedPolicy = reason === 'policyProposal' ? policy : null;
    const report = { subjectType: subject.type, subjectId: subject.id, reason, message, proposedPolicy };
    const payload = { subjectName: subject.name, report };
    if (await submitAction({ type: 'sendReport', payload }, translate('reports.thanks'))) {
      onSubmitted();
    }
  }

  return useFormik<ReportValues>({
    initialValues: { reason: initialReason, message: '', policy: subject.venue?.policy ?? DEFAULT_POLICY },
    validate: validateValues,
    onSubmit: submitValues,
  });
}
