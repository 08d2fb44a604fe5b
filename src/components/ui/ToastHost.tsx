import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { useHasOpenDialog } from '@/stores/dialogs';
import { hideToast, useToastStore } from '@/stores/toast';
import { colors, motion, radii, shadows, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 6000;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const bottom = useTabBarInset() + spacing.md;
  const top = useSafeAreaInsets().top + spacing.sm;
  // At the bottom, a toast would cover the buttons of a sheet.
  const isAtTop = useHasOpenDialog();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  return (
    <KeyboardStickyView enabled={!isAtTop} style={[styles.container, isAtTop ? { top } : { bottom }]}>
      <Animated.View
        role="alert"
        accessible
        entering={FadeInDown.duration(motion.fastMs)}
        style={[styles.toast, toast.isError && styles.error]}
      >
        <Icon name={toast.isError ? 'alert-circle-outline' : 'paw-outline'} color={colors.textInverse} />
        <AppText color={colors.textInverse} style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.screen, right: spacing.screen, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.field,
    // Separates the toast from a black button under it.
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1 },
});
