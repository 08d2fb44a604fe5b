import { useField } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFieldError } from '@/hooks/editor/useFieldError';

interface ChoiceFieldProps<Option> {
  name: string;
  label: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

export function ChoiceField<Option extends string>({
  name,
  label,
  options,
  getLabel,
}: ChoiceFieldProps<Option>): ReactNode {
  const [{ value }, , { setValue }] = useField<Option | null>(name);
  const error = useFieldError(name);
  return (
    <>
      <SectionTitle title={label} />
      <View>
        <Row role="radiogroup" aria-label={label} isWrapping>
          {options.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={getLabel(option)}
              isSelected={option === value}
              onPress={() => void setValue(option)}
            />
          ))}
        </Row>
        <FieldError message={error} />
      </View>
    </>
  );
}
