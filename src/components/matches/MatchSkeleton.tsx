import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/theme/theme';

import { MATCH_CARD_HEIGHT } from './MatchCard';

export function MatchSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton cardHeight={MATCH_CARD_HEIGHT} count={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.screen },
});
