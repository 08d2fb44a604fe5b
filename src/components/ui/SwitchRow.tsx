import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/services/device/haptics';
import { colors, motion, radii } from '@/theme/theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes one large target and one screen-reader element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.controlInactive },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.surface },
});
