import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DOG_TRAITS, type DogTrait, ENERGY_LEVELS, MAX_TRAIT_COUNT } from '@domain/dogs/dog';
import { DOG_SIZES } from '@domain/dogs/dogSize';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DogFormValues } from '@/hooks/dogs/useDogForm';
import { translate } from '@/locales/translate';

import { formatEnergy, formatTrait } from './dogTexts';

/** Size, energy and traits: the fields that the compatibility score compares, age aside. */
export function DogCharacterFields(): ReactNode {
  const { values, errors, submitCount, setFieldValue } = useFormikContext<DogFormValues>();
  const { traits } = values;

  function toggleTrait(trait: DogTrait): void {
    const nextTraits = traits.includes(trait)
      ? traits.filter((other) => other !== trait)
      : [...traits, trait];
    void setFieldValue('traits', nextTraits);
  }

  return (
    <>
      <SectionTitle title={translate('dogs.fields.size')} />
      <View>
        <SegmentedControl<DogFormValues['size']>
          label={translate('dogs.fields.size')}
          options={DOG_SIZES.map((value) => ({ value, label: translate(`common.dogSizes.${value}`) }))}
          value={values.size}
          onChange={(size) => void setFieldValue('size', size)}
        />
        <FieldError message={submitCount > 0 ? errors.size : undefined} />
      </View>
      <SectionTitle title={translate('dogs.fields.energy')} />
      <SegmentedControl
        label={translate('dogs.fields.energy')}
        options={ENERGY_LEVELS.map((value) => ({ value, label: formatEnergy(value) }))}
        value={values.energy}
        onChange={(energy) => void setFieldValue('energy', energy)}
      />
      <SectionTitle
        title={translate('dogs.fields.traits')}
        detail={translate('dogs.traitCount', { count: traits.length, maximum: MAX_TRAIT_COUNT })}
      />
      <Row isWrapping role="group" aria-label={translate('dogs.fields.traits')}>
        {DOG_TRAITS.map((trait) => (
          <Chip
            key={trait}
            label={formatTrait(trait, values.sex ?? 'm')}
            isSelected={traits.includes(trait)}
            isDisabled={traits.length >= MAX_TRAIT_COUNT && !traits.includes(trait)}
            onPress={() => toggleTrait(trait)}
          />
        ))}
      </Row>
    </>
  );
}
