import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { spacing } from '@/theme/theme';

/** Holds a state that replaces the list. It scrolls, so that small phones can reach its action. */
export function MatchState({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useTabBarInset();
  return <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
