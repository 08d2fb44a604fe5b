import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicDog } from '@domain/dogs/dog';

import { DogPicture } from '@/components/dogs/DogPicture';
import { formatBreedAndAge, formatTrait } from '@/components/dogs/dogTexts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { TagList } from '@/components/ui/TagList';
import { colors, radii, spacing } from '@/theme/theme';

export function ContactDogCard({ dog }: { dog: PublicDog }): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <DogPicture dog={dog} style={styles.picture} />
        <View style={styles.texts}>
          <AppText variant="headline">{dog.name}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatBreedAndAge(dog)}
          </AppText>
          <TagList
            tags={dog.traits.map((trait) => ({
              label: formatTrait(trait, dog.sex),
              tone: 'green',
            }))}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: 76, height: 76, borderRadius: radii.field },
  texts: { flex: 1, gap: spacing.xs },
});
