import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getReportReasons,
  isMessageRequired,
  MAX_REPORT_MESSAGE_LENGTH,
  type ReportReason,
  VENUE_REASONS,
} from '@domain/reports/report';

import { FormTextField } from '@/components/forms/FormTextField';
import { QueuedFormSheet } from '@/components/sync/QueuedFormSheet';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { type ReportSubject, useReportForm } from '@/hooks/reports/useReportForm';
import { translate } from '@/locales/translate';

import { PolicyInputs } from './PolicyInputs';

interface ReportSheetProps {
  subject: ReportSubject;
  /** Replaces the other reasons with the venue's two policy reasons, and selects the proposal. */
  isPolicyProposal?: boolean;
  onClose: () => void;
}

export function ReportSheet({ subject, isPolicyProposal = false, onClose }: ReportSheetProps): ReactNode {
  const form = useReportForm(subject, isPolicyProposal ? 'policyProposal' : null, onClose);
  const { values, errors, submitCount } = form;
  const reasons: readonly ReportReason[] = isPolicyProposal
    ? VENUE_REASONS
    : getReportReasons(subject.type, subject.venue !== undefined);

  return (
    <QueuedFormSheet
      form={form}
      title={translate(isPolicyProposal ? 'reports.proposalTitle' : 'reports.title')}
      subtitle={subject.name}
      submitLabel={translate('reports.submit')}
      offlineHint={translate('reports.offlineHint')}
      onClose={onClose}
    >
      <View>
        <Row isWrapping role="radiogroup" aria-label={translate('reports.reason')}>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={translate(`reports.reasons.${reason}`)}
              isSelected={reason === values.reason}
              onPress={() => void form.setFieldValue('reason', reason)}
            />
          ))}
        </Row>
        <FieldError message={submitCount > 0 ? errors.reason : undefined} />
      </View>
      {values.reason === 'policyProposal' && (
        <PolicyInputs
          value={values.policy}
          onChange={(policy) => void form.setFieldValue('policy', policy)}
        />
      )}
      <FormTextField
        name="message"
        label={translate(isMessageRequired(values.reason) ? 'reports.message' : 'reports.optionalMessage')}
        placeholder={translate('reports.messagePlaceholder')}
        multiline
        maxLength={MAX_REPORT_MESSAGE_LENGTH}
      />
    </QueuedFormSheet>
  );
}
