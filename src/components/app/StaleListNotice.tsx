import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { ContentState } from '@/hooks/content/useContent';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

/** Shows above a list whose records are on screen while its last refresh has failed. */
export function StaleListNotice({
  status,
  error,
  refresh,
}: Omit<ContentState<unknown>, 'records'>): ReactNode {
  if (status !== 'ready' || error === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        icon="cloud-offline-outline"
        message={translate('common.staleList')}
        actionLabel={translate('common.retry')}
        onPress={() => void refresh()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
});
