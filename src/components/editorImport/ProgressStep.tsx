import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import errorIllustration from '@assets/illustrations/state-error.webp';
import importIllustration from '@assets/illustrations/state-import.webp';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { ImportJob } from '@/hooks/editorImport/importJob';
import { translate } from '@/locales/translate';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { getErrorMessage } from '@/services/errorMessage';
import { colors, radii, spacing } from '@/theme/theme';

import { CountCards } from './CountCards';

interface ProgressStepProps {
  job: ImportJob;
  isRunning: boolean;
  error: unknown;
  onResume: () => void;
  onDismiss: () => void;
}

export function ProgressStep({ job, isRunning, error, onResume, onDismiss }: ProgressStepProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const stoppedStatus = getRefusalReason(error) === 'importExpired' ? 'expired' : 'interrupted';
  const status = isRunning ? 'running' : stoppedStatus;
  const percent = Math.round((100 * job.appliedSliceCount) / job.sliceCount);

  const footers = {
    running: null,
    expired: <Button label={translate('editorImport.progress.restart')} onPress={onDismiss} />,
    interrupted: (
      <>
        {error !== null && <Notice icon="alert-circle-outline" tone="red" message={getErrorMessage(error)} />}
        <Button label={translate('editorImport.progress.resume')} onPress={onResume} />
      </>
    ),
  };

  return (
    <Screen title={translate('editorImport.title')} footer={footers[status]}>
      <EmptyState
        illustration={isRunning ? importIllustration : errorIllustration}
        title={translate(`editorImport.progress.${status}.title`)}
        message={translate(`editorImport.progress.${status}.message`)}
      />
      <SectionTitle title={job.fileName} detail={translate('editorImport.progress.percent', { percent })} />
      <View
        accessible
        role="progressbar"
        aria-label={translate('editorImport.progress.label')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <CountCards counts={job.counts} />
      {status === 'interrupted' && (
        <Button
          label={translate('editorImport.progress.abandon')}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={translate('editorImport.progress.abandonTitle')}
          message={translate('editorImport.progress.abandonMessage')}
          confirmLabel={translate('editorImport.progress.confirmAbandon')}
          onConfirm={onDismiss}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radii.round, backgroundColor: colors.border },
  bar: { height: '100%', minWidth: spacing.sm, borderRadius: radii.round, backgroundColor: colors.primary },
});
