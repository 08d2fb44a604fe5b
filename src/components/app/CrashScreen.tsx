import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import errorIllustration from '@assets/illustrations/state-error.webp';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

/** Replaces a screen that throws while rendering, or the whole app when a layout does. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function returnToMap(): void {
    if (router.canDismiss()) {
      router.dismissAll();
    }
    router.navigate('/');
    void retry();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <EmptyState
            illustration={errorIllustration}
            title={translate('common.errorTitle')}
            message={translate('common.crashMessage')}
            action={{
              label: translate('common.retry'),
              icon: 'refresh-outline',
              onPress: () => void retry(),
            }}
          />
          <Button label={translate('common.backToMap')} variant="plain" onPress={returnToMap} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.screen },
});
