import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme/theme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';

const COVER_ASPECT_RATIO = 390 / 280;
const HEADER_HEIGHT = 60;

interface CoverScreenProps {
  /** Shown in the header once the cover has scrolled away. */
  title: string;
  /** Fills the cover area. */
  cover: ReactNode;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a detail screen: a full-bleed cover under a white panel. */
export function CoverScreen({ title, cover, headerAction, footer, children }: CoverScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const coverHeight = useWindowDimensions().width / COVER_ASPECT_RATIO;
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const coverScrollLimit = coverHeight - radii.sheet - insets.top - HEADER_HEIGHT;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, isCoverHidden && styles.opaqueHeader]}>
        <ScreenHeader title={isCoverHidden ? title : undefined} headerAction={headerAction} isFloating />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCoverHidden(nativeEvent.contentOffset.y > coverScrollLimit)}
      >
        <View style={{ height: coverHeight }}>{cover}</View>
        <View style={[styles.panel, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueHeader: { backgroundColor: colors.surface },
  panel: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
