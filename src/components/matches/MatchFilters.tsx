import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dog } from '@domain/dogs/dog';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { formatRadius } from '@/components/dogs/dogTexts';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { selectDog } from '@/stores/dogSelection';
import { spacing } from '@/theme/theme';

import { RadiusSheet } from './RadiusSheet';

/** Leaves part of the next dog's chip visible on the narrowest phone. */
const MAX_DOG_CHIP_WIDTH = 144;

export function MatchFilters({ dogs, selectedDog }: { dogs: Dog[]; selectedDog: Dog }): ReactNode {
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);
  return (
    <Row style={styles.row}>
      <View role="radiogroup" aria-label={translate('matches.dogChoice')} style={styles.dogs}>
        <ChipRow>
          {dogs.map((dog) => (
            <Chip
              key={dog.id}
              role="radio"
              label={dog.name}
              maxWidth={MAX_DOG_CHIP_WIDTH}
              leading={<DogAvatar dog={dog} size={28} />}
              isSelected={dog.id === selectedDog.id}
              onPress={() => selectDog(dog.id)}
            />
          ))}
        </ChipRow>
      </View>
      <Chip
        role="button"
        icon="radar"
        label={formatRadius(selectedDog.radiusKm)}
        isSelected={false}
        onPress={() => setIsRadiusSheetOpen(true)}
      />
      {isRadiusSheetOpen && <RadiusSheet dog={selectedDog} onClose={() => setIsRadiusSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.screen },
  dogs: { flex: 1 },
});
