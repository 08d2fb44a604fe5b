import { type ReactNode, useState } from 'react';

import type { ImportOptions, ImportPreview } from '@domain/import/importContracts';
import type { ImportField } from '@domain/import/importFields';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';

import { ColumnSheet } from './ColumnSheet';

interface MappingListProps {
  fields: readonly ImportField[];
  preview: ImportPreview;
  overrides: ImportOptions['mapping'];
  onChange: (overrides: ImportOptions['mapping']) => void;
}

export function MappingList({ fields, preview, overrides, onChange }: MappingListProps): ReactNode {
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const mapping = { ...preview.mapping, ...overrides };

  /** The field that was read from `column` until now loses it. */
  function assignColumn(field: ImportField, column: string | null): void {
    const previousField = fields.find((other) => column !== null && mapping[other] === column);
    onChange({ ...overrides, ...(previousField && { [previousField]: null }), [field]: column });
    setEditedField(null);
  }

  function describeColumn(field: ImportField): string {
    const column = preview.columns.find(({ name }) => name === mapping[field]);
    return column
      ? [column.name, column.example].filter(Boolean).join(' · ')
      : translate('editorImport.options.noColumn');
  }

  return (
    <>
      <SectionTitle title={translate('editorImport.options.columns')} />
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            icon={mapping[field] ? 'checkmark' : 'remove'}
            tone={mapping[field] ? 'green' : 'neutral'}
            title={translate(`editorImport.fields.${field}`)}
            subtitle={describeColumn(field)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </ListGroup>
      {editedField !== null && (
        <ColumnSheet
          title={translate(`editorImport.fields.${editedField}`)}
          columns={preview.columns}
          selectedColumn={mapping[editedField] ?? null}
          onSelect={(column) => assignColumn(editedField, column)}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
