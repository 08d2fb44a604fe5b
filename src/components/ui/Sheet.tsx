import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedField } from '@/hooks/app/useScrollToFocusedField';
import { translate } from '@/locales/translate';
import { colors, motion, radii, shadows, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Dialog } from './Dialog';

const ANIMATION_CONFIG = { duration: motion.slowMs };
const HANDLE_HEIGHT = 24;
/** Leaves room under the focused field for its counter and its error. */
const KEYBOARD_CLEARANCE = 2 * spacing.xxl;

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
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** A `Dialog` at the bottom of the screen, open while it is mounted and its screen is focused. */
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
  // The library remounts the content when this changes, which would blur a field while the user types.
  const [isContentDraggable] = useState(canSwipeToClose);
  const topInset = insets.top + spacing.sm;
  const scrollViewRef = useScrollToFocusedField(topInset + HANDLE_HEIGHT + KEYBOARD_CLEARANCE);

  if (!isFocused) {
    return null;
  }
  return (
    <Dialog label={accessibilityLabel} onClose={onClose}>
      {isBackdropDimmed && <Animated.View entering={FadeIn.duration(motion.fastMs)} style={styles.dimming} />}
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
            topInset={topInset}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose={canSwipeToClose}
            enableContentPanningGesture={isContentDraggable}
            enableOverDrag={false}
            // Any other factor adds padding under the content, even without over-drag.
            overDragResistanceFactor={0}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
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
    </Dialog>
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
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  titles: { gap: spacing.xs, paddingVertical: spacing.xs },
});
