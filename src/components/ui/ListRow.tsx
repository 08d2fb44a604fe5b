import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Shown before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'red' : tone} />}
      <Row isWrapping style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={isDestructive ? colors.danger : colors.text}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.textSecondary}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText color={colors.textSecondary}>{value}</AppText> : null}
        {trailing}
      </Row>
      {trailing === undefined && onPress && (
        <Icon name="chevron-forward" size={18} color={colors.textInactive} />
      )}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  // A value or a trailing element that needs more than the rest of the width wraps under the texts.
  texts: { flexGrow: 1, flexBasis: '52%' },
});
