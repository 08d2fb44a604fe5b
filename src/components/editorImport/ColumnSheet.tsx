import { type ReactNode, useState } from 'react';

import type { ImportPreview } from '@domain/import/importContracts';
import { normalizeText } from '@domain/search/normalizeText';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { translate } from '@/locales/translate';

/** A file can have a thousand columns. Beyond this count, the search reaches the others. */
const MAX_LISTED_COLUMN_COUNT = 40;

interface ColumnSheetProps {
  title: string;
  columns: ImportPreview['columns'];
  selectedColumn: string | null;
  onSelect: (column: string | null) => void;
  onClose: () => void;
}

export function ColumnSheet({
  title,
  columns,
  selectedColumn,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const listedColumns = columns
    .filter(({ name }) => normalizeText(name).includes(normalizeText(searchText)))
    .slice(0, MAX_LISTED_COLUMN_COUNT);

  function renderOption(column: string | null, example?: string): ReactNode {
    const isSelected = column === selectedColumn;
    return (
      <ListRow
        key={column}
        role="radio"
        aria-checked={isSelected}
        title={column ?? translate('editorImport.options.noColumn')}
        subtitle={example}
        icon={isSelected ? 'checkmark' : 'ellipse-outline'}
        tone={isSelected ? 'green' : 'neutral'}
        trailing={null}
        onPress={() => onSelect(column)}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={translate('editorImport.options.selectColumn')} onClose={onClose}>
      {columns.length > MAX_LISTED_COLUMN_COUNT && (
        <SearchField
          placeholder={translate('editorImport.options.searchColumns', { total: columns.length })}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ListGroup>
        {renderOption(null)}
        {listedColumns.map(({ name, example }) => renderOption(name, example))}
      </ListGroup>
    </Sheet>
  );
}
