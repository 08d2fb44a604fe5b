import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_DOG_COUNT } from '@domain/dogs/dog';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

import { DogPicture } from './DogPicture';
import { formatProfileTitle } from './dogTexts';

const TILE_SIDE = 108;

/** The signed-in user's dogs. It scrolls under the horizontal padding of its screen. */
export function MyDogsSection(): ReactNode {
  const { data: dogs, isError, refetch } = useMyDogs();

  if (dogs === undefined) {
    return isError ? (
      <Notice
        icon="cloud-offline-outline"
        message={translate('dogs.loadError')}
        actionLabel={translate('common.retry')}
        onPress={() => void refetch()}
      />
    ) : (
      <Skeleton cardHeight={TILE_SIDE + spacing.xl} count={1} />
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={translate('dogs.myDogs')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dogs.map((dog) => (
        <Touchable
          key={dog.id}
          aria-label={formatProfileTitle(dog.name)}
          style={styles.item}
          onPress={() => router.navigate(`/dogs/${dog.id}`)}
        >
          <DogPicture dog={dog} style={styles.tile} />
          {dog.isModerated && (
            <View style={styles.tag}>
              <Tag label={translate('dogs.moderatedTag')} tone="red" icon="eye-off-outline" />
            </View>
          )}
          <AppText variant="bodyStrong" isCentered numberOfLines={1}>
            {dog.name}
          </AppText>
        </Touchable>
      ))}
      {dogs.length < MAX_DOG_COUNT && (
        <Touchable
          aria-label={translate('dogs.addLabel')}
          style={styles.item}
          onPress={() => router.navigate('/dogs/new')}
        >
          <View style={[styles.tile, styles.addTile]}>
            <Icon name="add" size={28} color={colors.textSecondary} />
          </View>
          <AppText color={colors.textSecondary} isCentered numberOfLines={1}>
            {translate('dogs.add')}
          </AppText>
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  item: { width: TILE_SIDE, gap: spacing.xs, borderRadius: radii.tile },
  tile: { width: TILE_SIDE, height: TILE_SIDE, borderRadius: radii.card },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  tag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
