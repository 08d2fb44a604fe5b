import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { strong, tint } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={strong} />}
      <AppText variant="label" color={strong} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
