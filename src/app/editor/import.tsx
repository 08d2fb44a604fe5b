import { type ReactNode, useState } from 'react';

import type { ContentImportKind } from '@domain/import/importFields';

import { FileStep } from '@/components/editorImport/FileStep';
import { PreviewStep } from '@/components/editorImport/PreviewStep';
import { ProgressStep } from '@/components/editorImport/ProgressStep';
import { SummaryStep } from '@/components/editorImport/SummaryStep';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { type ImportJob, isJobComplete } from '@/hooks/editorImport/importJob';
import { useImportFile } from '@/hooks/editorImport/useImportFile';
import { useImportJob } from '@/hooks/editorImport/useImportJob';
import { translate } from '@/locales/translate';

export default function ImportScreen(): ReactNode {
  const [kind, setKind] = useState<ContentImportKind>('places');
  const { file, failure, isPicking, selectFile, clearFile } = useImportFile();
  const { job, isRunning, error, runJob, dismissJob } = useImportJob();

  function confirmImport(confirmedJob: ImportJob): void {
    runJob(confirmedJob);
    clearFile();
  }

  if (job === undefined) {
    return (
      <Screen title={translate('editorImport.title')}>
        <Skeleton cardHeight={160} count={2} />
      </Screen>
    );
  }
  if (job !== null) {
    return isJobComplete(job) ? (
      <SummaryStep job={job} onDismiss={dismissJob} />
    ) : (
      <ProgressStep
        job={job}
        isRunning={isRunning}
        error={error}
        onResume={() => runJob(job)}
        onDismiss={dismissJob}
      />
    );
  }
  return file === null ? (
    <FileStep
      kind={kind}
      failure={failure}
      isPicking={isPicking}
      onKindChange={setKind}
      onSelectFile={selectFile}
    />
  ) : (
    <PreviewStep key={file.id} kind={kind} file={file} onConfirm={confirmImport} onChangeFile={clearFile} />
  );
}
