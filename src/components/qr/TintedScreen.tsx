import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing, tones } from '@/theme/theme';

interface TintedScreenProps {
  title?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The green frame of the QR screens, with its content centred vertically. */
export function TintedScreen({ title, footer, children }: TintedScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} isFloating />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}>
        <View style={styles.body}>{children}</View>
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: tones.green.tint },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
});
