import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  isLarge?: boolean;
  /** A count or a value, shown at the right. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, isLarge = false, detail, action }: SectionTitleProps): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      <AppText role="heading" variant={isLarge ? 'heading' : 'bodyStrong'} style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <AppText variant="bodyStrong">{action.label}</AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  title: { flexGrow: 1, flexBasis: '60%' },
  action: { minHeight: sizes.touchTarget, paddingVertical: spacing.md, marginVertical: -spacing.md },
});
