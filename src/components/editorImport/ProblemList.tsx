import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportProblem } from '@domain/import/importProblem';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/theme/theme';

import { getProblemMessage, getProblemSubject } from './importLabels';

function renderProblem({ item }: { item: ImportProblem }): ReactElement {
  return (
    <View accessible style={styles.problem}>
      <AppText variant="bodyStrong">{getProblemSubject(item)}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {getProblemMessage(item)}
      </AppText>
    </View>
  );
}

interface ProblemListProps {
  problems: readonly ImportProblem[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** Fills the screen with a virtualised list, since every row of a file can be refused. */
export function ProblemList({ problems, children }: ProblemListProps): ReactNode {
  return (
    <FlashList
      data={problems}
      renderItem={renderProblem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.screen },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  problem: { gap: 2, paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
});
