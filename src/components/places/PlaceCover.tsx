import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Place } from '@domain/places/place';

import { Tag } from '@/components/ui/Tag';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { getPhotoUrl } from '@/services/backend/backend';
import { motion, radii, spacing } from '@/theme/theme';

import { getPlaceCover } from './placeAppearance';

/** The place's photos over its category's cover, which shows while a photo is loading or unreachable. */
export function PlaceCover({ place }: { place: Place }): ReactNode {
  const { backend } = useServices();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const photoCount = place.photos.length;

  return (
    <>
      <Image source={getPlaceCover(place)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={photoCount > 1 ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {place.photos.map((photoPath, index) => (
          <Image
            key={photoPath}
            source={getPhotoUrl(backend, photoPath)}
            accessible
            accessibilityLabel={translate('places.photo', { position: index + 1, total: photoCount })}
            transition={motion.fastMs}
            style={{ width, height: '100%' }}
          />
        ))}
      </ScrollView>
      {photoCount > 1 && (
        <View style={styles.counter}>
          <Tag label={`${pageIndex + 1} / ${photoCount}`} tone="inverse" icon="images-outline" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.screen, bottom: radii.sheet + spacing.md },
});
