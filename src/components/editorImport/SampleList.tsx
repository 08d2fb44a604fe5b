import type { ReactNode } from 'react';

import type { ImportPreview } from '@domain/import/importContracts';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';

import { STATUS_TONES } from './CountCards';
import { getRowLabel } from './importLabels';

export function SampleList({ preview: { sample, counts } }: { preview: ImportPreview }): ReactNode {
  if (sample.length === 0) {
    return counts.unchanged > 0 ? (
      <Notice
        icon="checkmark-circle-outline"
        tone="green"
        message={translate('editorImport.preview.upToDate')}
      />
    ) : (
      <Notice icon="alert-circle-outline" tone="red" message={translate('editorImport.preview.allRefused')} />
    );
  }
  return (
    <>
      <SectionTitle
        title={translate('editorImport.preview.sample')}
        detail={translate('editorImport.preview.sampleSize', {
          size: sample.length,
          total: formatInteger(counts.new + counts.changed),
        })}
      />
      <ListGroup>
        {sample.map(({ row, status, label, detail }, index) => (
          <ListRow
            key={index}
            icon={status === 'new' ? 'add' : 'create-outline'}
            tone={STATUS_TONES[status]}
            title={label}
            subtitle={[getRowLabel(row), detail].filter(Boolean).join(' · ')}
            trailing={
              <Tag label={translate(`editorImport.preview.statuses.${status}`)} tone={STATUS_TONES[status]} />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
