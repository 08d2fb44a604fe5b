import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

interface FilterChipsProps<Value> {
  /** The label of the first chip, whose value is null. */
  allLabel: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

export function FilterChips<Value extends string>({
  allLabel,
  values,
  getLabel,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {[null, ...values].map((value) => (
        <Chip
          key={value ?? 'all'}
          role="radio"
          label={value === null ? allLabel : getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
