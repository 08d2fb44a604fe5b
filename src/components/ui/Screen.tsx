import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme/theme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Keeps the focused field and its error above a footer that moves with the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xxl;

interface ScreenProps extends Omit<ScreenHeaderProps, 'isFloating'> {
  footer?: ReactNode;
  /** False when the children are a list or a map that fills the screen without padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a stack screen: header, content that stays above the keyboard, and footer. */
export function Screen({ footer, isScrollable = true, children, ...headerProps }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : bottom) + spacing.screen }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
