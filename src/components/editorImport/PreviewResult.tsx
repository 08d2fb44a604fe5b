import type { ReactNode } from 'react';

import type { ImportPreview } from '@domain/import/importContracts';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { translate } from '@/locales/translate';

import { CountCards } from './CountCards';
import { getProblemMessage, getProblemSubject } from './importLabels';
import { SampleList } from './SampleList';

const PREVIEW_TABS = ['sample', 'problems', 'options'] as const;

export type PreviewTab = (typeof PREVIEW_TABS)[number];

interface PreviewResultProps {
  preview: ImportPreview;
  tab: PreviewTab;
  onTabChange: (tab: PreviewTab) => void;
  /** The options form, shown in its tab or under a problem that rejects the whole file. */
  children: ReactNode;
}

/** The rows of the problems tab are not rendered here: they are the items of the enclosing `ProblemList`. */
export function PreviewResult({ preview, tab, onTabChange, children }: PreviewResultProps): ReactNode {
  const { fileProblem, counts, warnings } = preview;
  if (fileProblem !== null) {
    return (
      <>
        <Notice
          icon="alert-circle-outline"
          tone="red"
          title={translate('editorImport.preview.rejected')}
          message={[getProblemSubject(fileProblem), getProblemMessage(fileProblem)]
            .filter(Boolean)
            .join('\n')}
        />
        {children}
      </>
    );
  }
  const tabs = PREVIEW_TABS.filter((value) => value !== 'problems' || counts.refused + warnings.length > 0);
  return (
    <>
      <CountCards counts={counts} />
      <SegmentedControl
        label={translate('editorImport.preview.title')}
        options={tabs.map((value) => ({ value, label: translate(`editorImport.preview.tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'sample' && warnings.length > 0 && (
        <Notice
          icon="warning-outline"
          tone="orange"
          message={translate('editorImport.preview.warnings', { count: warnings.length })}
          onPress={() => onTabChange('problems')}
        />
      )}
      {tab === 'sample' && <SampleList preview={preview} />}
      {tab === 'options' && children}
    </>
  );
}
