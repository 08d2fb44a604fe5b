import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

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
  const chipRowRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    chipRowRef.current?.scrollTo({ x: nativeEvent.layout.x - spacing.screen, animated: false });
  }
  return (
    <Row style={styles.row}>
      <View role="radiogroup" aria-label={translate('matches.dogChoice')} style={styles.dogs}>
        <ChipRow ref={chipRowRef}>
          {dogs.map((dog) => (
            <View key={dog.id} onLayout={dog.id === selectedDog.id ? scrollToChip : undefined}>
              <Chip
                role="radio"
                label={dog.name}
                maxWidth={MAX_DOG_CHIP_WIDTH}
                leading={<DogAvatar dog={dog} size={28} />}
                isSelected={dog.id === selectedDog.id}
                onPress={() => selectDog(dog.id)}
              />
            </View>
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
