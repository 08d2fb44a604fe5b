import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps): ReactNode {
  const { strong, tint } = tones[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint }]}
    >
      <Icon name={icon} size={Math.round(10 + size / 4)} color={strong} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
