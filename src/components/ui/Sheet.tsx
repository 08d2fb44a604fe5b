import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/app/useBackButton';
import { translate } from '@/locales/translate';
import { colors, motion, radii, shadows, spacing } from '@/theme/theme';

import { AppText } from './AppText';

const ANIMATION_CONFIG = { duration: motion.slowMs };

interface SheetProps {
  title?: string;
  subtitle?: string;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
  /** False while closing needs a confirmation, or when the content handles vertical drags itself. */
  canSwipeToClose?: boolean;
  /** False keeps the map behind the sheet undimmed. */
  isBackdropDimmed?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused.
 * Its children render in a portal, so a context that they need must be provided inside the sheet.
 */
export function Sheet({
  title,
  subtitle,
  accessibilityLabel = title,
  canSwipeToClose = true,
  isBackdropDimmed = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBackButton(onClose, isFocused);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        {isBackdropDimmed && (
          <Animated.View entering={FadeIn.duration(motion.fastMs)} style={styles.dimming} />
        )}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <Pressable
              role="button"
              aria-label={translate('common.close')}
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={insets.top + spacing.sm}
              animationConfigs={ANIMATION_CONFIG}
              enablePanDownToClose={canSwipeToClose}
              enableContentPanningGesture={canSwipeToClose}
              enableOverDrag={false}
              backgroundComponent={null}
              handleComponent={SheetHandle}
              style={styles.sheet}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
                  {title !== undefined && (
                    <View style={styles.titles}>
                      <AppText role="heading" variant="heading" isCentered>
                        {title}
                      </AppText>
                      {subtitle !== undefined && (
                        <AppText color={colors.textSecondary} isCentered>
                          {subtitle}
                        </AppText>
                      )}
                    </View>
                  )}
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dimming: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  titles: { gap: spacing.xs, paddingVertical: spacing.xs },
});
