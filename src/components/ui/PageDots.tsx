import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/theme';

import { Row } from './Row';

interface PageDotsProps {
  label: string;
  index: number;
  count: number;
}

export function PageDots({ label, index, count }: PageDotsProps): ReactNode {
  return (
    <Row accessible role="img" aria-label={label}>
      {Array.from({ length: count }, (_dot, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  currentDot: { width: 24, backgroundColor: colors.primary },
});
