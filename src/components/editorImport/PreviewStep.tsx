import { hashKey } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { ImportOptions } from '@domain/import/importContracts';
import type { ContentImportKind } from '@domain/import/importFields';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { createJob, type ImportJob } from '@/hooks/editorImport/importJob';
import type { ImportFile } from '@/hooks/editorImport/useImportFile';
import { useImportPreview } from '@/hooks/editorImport/useImportPreview';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';

import { getKindLabel } from './importLabels';
import { OptionsForm } from './OptionsForm';
import { PreviewResult, type PreviewTab } from './PreviewResult';
import { ProblemList } from './ProblemList';

function areOptionsEqual(left: ImportOptions, right: ImportOptions): boolean {
  return hashKey([left]) === hashKey([right]);
}

interface PreviewStepProps {
  kind: ContentImportKind;
  file: ImportFile;
  onConfirm: (job: ImportJob) => void;
  onChangeFile: () => void;
}

/** Option changes accumulate in a draft, since each new preview uploads the file again. */
export function PreviewStep({ kind, file, onConfirm, onChangeFile }: PreviewStepProps): ReactNode {
  const [options, setOptions] = useState<ImportOptions>({});
  const [draft, setDraft] = useState(options);
  const [tab, setTab] = useState<PreviewTab>('sample');
  const { data: preview, error, isFetching, refetch } = useImportPreview(kind, file, options);

  function submitDraft(): void {
    setOptions(draft);
    setTab('sample');
  }

  function renderFooter(): ReactNode {
    if (!areOptionsEqual(draft, options)) {
      return (
        <Button
          label={translate('editorImport.preview.refresh')}
          icon="refresh-outline"
          onPress={submitDraft}
        />
      );
    }
    if (preview === undefined) {
      return null;
    }
    const job = createJob(kind, file.fileName, preview);
    if (job === null) {
      return (
        <Button
          label={translate('editorImport.preview.changeFile')}
          variant="secondary"
          onPress={onChangeFile}
        />
      );
    }
    const count = preview.counts.new + preview.counts.changed;
    const label = translate('editorImport.preview.confirm', { count, total: formatInteger(count) });
    return <Button label={label} onPress={() => onConfirm(job)} />;
  }

  const content = (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          tone="purple"
          title={file.fileName}
          subtitle={preview || !isFetching ? getKindLabel(kind) : translate('editorImport.preview.loading')}
          value={translate('editorImport.preview.change')}
          trailing={null}
          onPress={onChangeFile}
        />
      </ListGroup>
      {preview === undefined ? (
        isFetching ? (
          <Skeleton cardHeight={130} count={3} />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )
      ) : (
        <PreviewResult preview={preview} tab={tab} onTabChange={setTab}>
          {(preview.columns.length > 0 || options.headerRow !== undefined) && (
            <OptionsForm
              kind={kind}
              preview={preview}
              options={draft}
              areColumnsCurrent={draft.headerRow === options.headerRow}
              onChange={setDraft}
            />
          )}
        </PreviewResult>
      )}
    </>
  );

  const problems = tab === 'problems' && preview ? [...preview.refusals, ...preview.warnings] : null;
  return (
    <Screen title={translate('editorImport.preview.title')} isScrollable={!problems} footer={renderFooter()}>
      {problems ? <ProblemList problems={problems}>{content}</ProblemList> : content}
      <DiscardGuard hasUnsavedChanges={!areOptionsEqual(draft, {})} />
    </Screen>
  );
}
