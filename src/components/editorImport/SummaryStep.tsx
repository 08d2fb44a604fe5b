import { router } from 'expo-router';
import type { ReactNode } from 'react';

import doneIllustration from '@assets/illustrations/state-done.webp';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { CONTENT_KINDS_BY_IMPORT_KIND, type ImportJob } from '@/hooks/editorImport/importJob';
import { translate } from '@/locales/translate';

import { CountCards } from './CountCards';
import { ProblemList } from './ProblemList';

export function SummaryStep({ job, onDismiss }: { job: ImportJob; onDismiss: () => void }): ReactNode {
  const problems = [...job.refusals, ...job.warnings];

  function openRecordList(): void {
    onDismiss();
    router.replace(`/editor/${CONTENT_KINDS_BY_IMPORT_KIND[job.kind]}`);
  }

  return (
    <Screen
      title={translate('editorImport.title')}
      isScrollable={false}
      footer={<Button label={translate('editorImport.summary.openList')} onPress={openRecordList} />}
    >
      <ProblemList problems={problems}>
        <EmptyState
          illustration={doneIllustration}
          title={translate('editorImport.summary.title')}
          message={translate('editorImport.summary.message', { fileName: job.fileName })}
        />
        <CountCards counts={job.counts} />
        <Button
          label={translate('editorImport.summary.importAnother')}
          variant="secondary"
          onPress={onDismiss}
        />
        {job.refusals.length < job.counts.refused && (
          <Notice
            icon="information-circle-outline"
            message={translate('editorImport.summary.refusalsOmitted')}
          />
        )}
        {problems.length > 0 && <SectionTitle title={translate('editorImport.summary.problems')} />}
      </ProblemList>
    </Screen>
  );
}
