import type { ReactNode } from 'react';

import type { ImportOptions, ImportPreview } from '@domain/import/importContracts';
import { type ContentImportKind, IMPORT_FIELDS, type ImportField } from '@domain/import/importFields';

import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { translate } from '@/locales/translate';

import { getCategoryOptions } from './importLabels';
import { MappingList } from './MappingList';

interface OptionsFormProps {
  kind: ContentImportKind;
  preview: ImportPreview;
  options: ImportOptions;
  /** False when `preview.columns` come from another header row than `options.headerRow`. */
  areColumnsCurrent: boolean;
  onChange: (options: ImportOptions) => void;
}

export function OptionsForm({
  kind,
  preview,
  options,
  areColumnsCurrent,
  onChange,
}: OptionsFormProps): ReactNode {
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const categories = getCategoryOptions(kind);
  const categoryLabel = translate('editorImport.options.category');

  /** Another header row renames the columns, which invalidates the mapping. */
  function changeHeaderRow(text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange({ ...options, headerRow: digits === '' ? undefined : Number(digits), mapping: undefined });
  }

  return (
    <>
      {categories.length > 0 && (
        <>
          <SectionTitle title={categoryLabel} />
          <Row role="radiogroup" aria-label={categoryLabel} isWrapping>
            {[{ value: undefined, label: translate('editorImport.options.noCategory') }, ...categories].map(
              ({ value, label }) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={value === options.category}
                  onPress={() => onChange({ ...options, category: value })}
                />
              ),
            )}
          </Row>
        </>
      )}
      {fields.includes('geometry') && (
        <ListGroup>
          <SwitchRow
            title={translate('editorImport.options.swapCoordinates')}
            isOn={options.swapCoordinates ?? false}
            onChange={(isOn) => onChange({ ...options, swapCoordinates: isOn || undefined })}
          />
        </ListGroup>
      )}
      <TextField
        label={translate('editorImport.options.headerRow')}
        placeholder={translate('editorImport.options.headerRowPlaceholder')}
        keyboardType="number-pad"
        maxLength={4}
        value={options.headerRow?.toString() ?? ''}
        onChangeText={changeHeaderRow}
      />
      {areColumnsCurrent && preview.columns.length > 0 && (
        <MappingList
          fields={fields}
          preview={preview}
          overrides={options.mapping}
          onChange={(mapping) => onChange({ ...options, mapping })}
        />
      )}
    </>
  );
}
