import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import errorIllustration from '@assets/illustrations/state-error.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

/** Replaces the whole app when a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration={errorIllustration}
        title={translate('common.errorTitle')}
        message={translate('common.crashMessage')}
        action={{ label: translate('common.retry'), icon: 'refresh-outline', onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.screen, backgroundColor: colors.surface },
});
