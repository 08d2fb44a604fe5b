import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Names what `onPress` does, in place of the chevron. */
  actionLabel?: string;
  onPress?: () => void;
}

/** A tinted block of information within a screen. */
export function Notice({
  icon,
  tone = 'neutral',
  title,
  message,
  actionLabel,
  onPress,
}: NoticeProps): ReactNode {
  const { strong, tint } = tones[tone];
  const style = [styles.notice, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon} color={strong} />
      <Row isWrapping style={styles.body}>
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={tone === 'neutral' ? colors.text : strong}>
              {title}
            </AppText>
          )}
          <AppText variant="caption">{message}</AppText>
        </View>
        {actionLabel !== undefined && <AppText variant="captionStrong">{actionLabel}</AppText>}
      </Row>
      {onPress && actionLabel === undefined && <Icon name="chevron-forward" size={18} color={strong} />}
    </>
  );

  return onPress ? (
    <Touchable style={style} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.field,
  },
  body: { flex: 1 },
  // An action label that needs more than the rest of the width wraps under the texts.
  texts: { flexGrow: 1, flexBasis: '64%', gap: 2 },
});
