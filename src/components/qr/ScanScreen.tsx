import { type BarcodeSettings, CameraView } from 'expo-camera';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import cameraIllustration from '@assets/illustrations/state-camera.webp';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { goBack } from '@/hooks/app/goBack';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useQrScan } from '@/hooks/qr/useQrScan';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

import { NewFriendScreen } from './NewFriendScreen';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function ScanScreen({ userId }: { userId: string }): ReactNode {
  const { isPending, friend, failure, submitPayload, resume } = useQrScan(userId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (friend !== undefined) {
    return (
      <NewFriendScreen
        friend={friend}
        secondaryAction={{
          label: translate('walks.proposeWalk'),
          onPress: () => router.replace({ pathname: '/walks/new', params: { friendId: friend.userId } }),
        }}
      />
    );
  }
  return (
    <Screen
      title={translate('friends.scan.title')}
      isScrollable={hasCameraFailed}
      footer={
        <Button
          label={translate('friends.scan.showMine')}
          icon="qr-code-outline"
          variant="secondary"
          onPress={() => router.replace('/friends/qr')}
        />
      }
    >
      {hasCameraFailed ? (
        <EmptyState
          illustration={cameraIllustration}
          title={translate('friends.scan.camera.failedTitle')}
          message={translate('friends.scan.camera.failedMessage')}
          action={{ label: translate('common.retry'), onPress: () => setHasCameraFailed(false) }}
        />
      ) : (
        <View style={styles.content}>
          {!isOnline && <Notice icon="cloud-offline-outline" message={translate('friends.scan.offline')} />}
          <View style={styles.viewfinder}>
            {isFocused && (
              <CameraView
                testID="camera"
                barcodeScannerSettings={SCANNER_SETTINGS}
                style={StyleSheet.absoluteFill}
                onBarcodeScanned={({ data }) => submitPayload(data)}
                onMountError={() => setHasCameraFailed(true)}
              />
            )}
            <View style={[styles.target, isPending && styles.pendingTarget]}>
              {isPending && <ActivityIndicator aria-hidden size="large" color={colors.textInverse} />}
            </View>
          </View>
          <AppText aria-live="polite" color={colors.textSecondary} isCentered>
            {translate(isPending ? 'friends.scan.checking' : 'friends.scan.hint')}
          </AppText>
        </View>
      )}
      {failure !== null && (
        <Sheet title={failure.title} subtitle={failure.message} onClose={resume}>
          <Button label={translate('friends.scan.again')} icon="scan-outline" onPress={resume} />
          <Button label={translate('common.back')} variant="secondary" onPress={goBack} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  target: {
    width: '66%',
    aspectRatio: 1,
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: colors.surface,
  },
  pendingTarget: { backgroundColor: colors.backdrop },
});
