import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FactLineProps {
  icon: IconName;
  text: string;
  onPress?: () => void;
}

/** One line of detail after an icon. With `onPress` it is a link. */
export function FactLine({ icon, text, onPress }: FactLineProps): ReactNode {
  const content = (
    <>
      <Icon name={icon} color={colors.textSecondary} />
      <AppText
        color={onPress ? colors.text : colors.textSecondary}
        style={[styles.text, onPress && styles.linkText]}
      >
        {text}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable role="link" style={[styles.line, styles.link]} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  // The negative margin keeps the spacing of plain lines while the target stays 44 points high.
  link: { minHeight: sizes.touchTarget, paddingVertical: spacing.md, marginVertical: -spacing.md },
  text: { flex: 1 },
  linkText: { textDecorationLine: 'underline' },
});
