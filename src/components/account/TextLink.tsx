import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme/theme';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, onPress, style }: TextLinkProps): ReactNode {
  return (
    <Touchable role="link" style={[styles.link, style]} onPress={onPress}>
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
