import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { colors, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface EmptyStateProps {
  /** One of the `state-*` images in assets/illustrations. */
  illustration: number;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <Image
        source={illustration}
        accessibilityLabel=""
        contentFit="contain"
        style={[styles.illustration, isShortScreen && styles.shortIllustration]}
      />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={[styles.action, isShortScreen && styles.shortAction]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  shortContainer: { gap: spacing.sm, paddingVertical: spacing.sm },
  illustration: { width: 280, height: 180 },
  shortIllustration: { height: 100 },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.md },
  shortAction: { marginTop: spacing.xs },
});
