import type { ReactNode } from 'react';

import importIllustration from '@assets/illustrations/state-import.webp';
import { CONTENT_IMPORT_KINDS, type ContentImportKind } from '@domain/import/importFields';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { FileFailure } from '@/hooks/editorImport/useImportFile';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { ExportPlacesRow } from './ExportPlacesRow';
import { getKindLabel, IMPORT_LIMITS } from './importLabels';

interface FileStepProps {
  kind: ContentImportKind;
  failure: FileFailure | null;
  isPicking: boolean;
  onKindChange: (kind: ContentImportKind) => void;
  onSelectFile: () => void;
}

export function FileStep({ kind, failure, isPicking, onKindChange, onSelectFile }: FileStepProps): ReactNode {
  const isOnline = useIsOnline();
  const kindLabel = translate('editorImport.file.kind');
  return (
    <Screen
      title={translate('editorImport.title')}
      footer={
        <>
          {failure !== null && (
            <Notice
              icon="alert-circle-outline"
              tone="red"
              message={translate(`editorImport.file.${failure}`, IMPORT_LIMITS)}
            />
          )}
          {!isOnline && <Notice icon="cloud-offline-outline" message={translate('common.errors.offline')} />}
          <Button
            label={translate('editorImport.file.select')}
            icon="document-outline"
            isLoading={isPicking}
            isDisabled={!isOnline}
            onPress={onSelectFile}
          />
        </>
      }
    >
      <EmptyState
        illustration={importIllustration}
        title={translate('editorImport.file.title')}
        message={translate('editorImport.file.message', IMPORT_LIMITS)}
      />
      <SectionTitle title={kindLabel} />
      <Row role="radiogroup" aria-label={kindLabel} isWrapping>
        {CONTENT_IMPORT_KINDS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getKindLabel(option)}
            isSelected={option === kind}
            onPress={() => onKindChange(option)}
          />
        ))}
      </Row>
      <AppText variant="caption" color={colors.textSecondary}>
        {translate(`editorImport.file.requirements.${kind}`)}
      </AppText>
      <ListGroup>
        <ExportPlacesRow />
      </ListGroup>
    </Screen>
  );
}
