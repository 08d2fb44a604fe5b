import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvailableAction, type InboxReport } from '@domain/editor/inboxReport';

import { getVenueTags } from '@/components/places/placeTags';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { TagList } from '@/components/ui/TagList';
import { type ReportOutcome, useCloseReport } from '@/hooks/editor/useReportInbox';
import { formatRelativeDate } from '@/locales/formatRelativeDate';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

import { EscalateReportButton } from './EscalateReportButton';
import { ReportSubject } from './ReportSubject';

export function ReportCard({ report, now }: { report: InboxReport; now: number }): ReactNode {
  const { reason, message, proposedPolicy, createdAt, subject } = report;
  const { mutate: closeReport, isPending, variables: pendingOutcome } = useCloseReport(report);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = getAvailableAction(report);
  // A place's form can undo a change to it, whereas hiding is final.
  const needsConfirmation = report.subjectType !== 'place';

  function getButtonProps(outcome: ReportOutcome): Omit<ButtonProps, 'label'> {
    return {
      isSmall: true,
      isLoading: isPending && pendingOutcome === outcome,
      isDisabled: isPending && pendingOutcome !== outcome,
      onPress: () =>
        outcome === 'applied' && needsConfirmation ? setIsConfirming(true) : closeReport(outcome),
    };
  }

  return (
    <Card hasPadding={false}>
      <ReportSubject report={report} />
      <View style={styles.body}>
        <Row isWrapping>
          <AppText role="heading" variant="headline" style={styles.reason}>
            {translate(`reports.reasons.${reason}`)}
          </AppText>
          {subject?.isHidden && (
            <Tag label={translate('editor.reports.alreadyHidden')} icon="eye-off-outline" />
          )}
          <AppText variant="caption" color={colors.textSecondary}>
            {formatRelativeDate(createdAt, now)}
          </AppText>
        </Row>
        {message !== '' && <AppText color={colors.textSecondary}>{message}</AppText>}
        {proposedPolicy !== null && <TagList tags={getVenueTags(proposedPolicy)} />}
        {action !== null && (
          <Button
            {...getButtonProps('applied')}
            label={translate(`editor.reports.actions.${action}.label`)}
            variant={action === 'applyPolicy' ? 'primary' : 'dangerTint'}
          />
        )}
        <EscalateReportButton report={report} />
        <Row isWrapping>
          <Button
            {...getButtonProps('dismissed')}
            label={translate('editor.reports.dismiss')}
            variant="secondary"
            style={styles.closeButton}
          />
          <Button
            {...getButtonProps('resolved')}
            label={translate('editor.reports.resolve')}
            icon="checkmark"
            variant="secondary"
            style={styles.closeButton}
          />
        </Row>
      </View>
      {isConfirming && action !== null && (
        <ConfirmSheet
          title={translate(`editor.reports.actions.${action}.label`)}
          message={translate(
            action === 'hideReview' ? 'editor.reports.hideReviewWarning' : 'editor.reports.hideDogWarning',
          )}
          confirmLabel={translate('editor.reports.confirmHide')}
          isLoading={isPending}
          onConfirm={() => closeReport('applied')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
  reason: { flexGrow: 1, flexShrink: 1 },
  closeButton: { flexGrow: 1 },
});
