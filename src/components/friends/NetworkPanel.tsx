import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { translate } from '@/locales/translate';
import { invalidateUserQueries, refetchStaleNetwork } from '@/stores/networkQueries';
import { useUser } from '@/stores/session';
import { spacing } from '@/theme/theme';

import { NetworkSections } from './NetworkSections';
import { SignInPrompt } from './SignInPrompt';

export function NetworkPanel(): ReactNode {
  const userId = useUser()?.id;
  const refresh = (): Promise<void> => invalidateUserQueries(userId, ['network', 'walks']);
  const refreshProps = usePullToRefresh(refresh);
  const paddingBottom = useTabBarInset() + spacing.screen;
  useFocusEffect(useCallback(() => refetchStaleNetwork(userId), [userId]));

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {userId === undefined ? (
        <SignInPrompt />
      ) : (
        <>
          <Row isWrapping gap="md">
            <Button
              label={translate('friends.qr.title')}
              icon="qr-code-outline"
              variant="secondary"
              style={styles.button}
              onPress={() => router.navigate('/friends/qr')}
            />
            <Button
              label={translate('friends.scan.title')}
              icon="scan-outline"
              style={styles.button}
              onPress={() => router.navigate('/friends/scan')}
            />
          </Row>
          <NetworkSections onRetry={() => void refresh()} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
});
