import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '@/theme/theme';

const WIDTH = 2;

/** The dashed right edge of a coupon's stub. iOS cannot dash a single border of a view. */
export function Perforation(): ReactNode {
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width={WIDTH} height="100%">
        <Line
          x1={1}
          x2={1}
          y1={0}
          y2="100%"
          stroke={colors.surface}
          strokeWidth={WIDTH}
          strokeDasharray="5 5"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, right: 0, bottom: 0, width: WIDTH },
});
