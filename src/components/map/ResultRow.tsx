import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { TagProps } from '@/components/ui/Tag';
import { TagList } from '@/components/ui/TagList';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, type Tone } from '@/theme/theme';

interface ResultRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  distance?: string;
  /** Text, or a component that renders one line. */
  subtitle: ReactNode;
  tags: readonly TagProps[];
  onPress: () => void;
}

export function ResultRow({
  icon,
  tone,
  title,
  distance,
  subtitle,
  tags,
  onPress,
}: ResultRowProps): ReactNode {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.content}>
        <Row style={styles.titleRow}>
          <AppText variant="headline" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {distance !== undefined && (
            <AppText variant="caption" color={colors.textSecondary}>
              {distance}
            </AppText>
          )}
        </Row>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
        <TagList tags={tags} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: { alignItems: 'baseline' },
  title: { flex: 1 },
});
