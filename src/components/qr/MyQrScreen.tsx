import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { useMyQrCode } from '@/hooks/qr/useMyQrCode';
import { useScannedBy } from '@/hooks/qr/useScannedBy';
import { translate } from '@/locales/translate';
import type { SessionUser } from '@/stores/session';
import { colors, spacing } from '@/theme/theme';

import { ContactCard } from './ContactCard';
import { NewFriendScreen } from './NewFriendScreen';
import { TintedScreen } from './TintedScreen';

const MAX_CODE_SIZE = 244;
const CODE_HEIGHT_RATIO = 0.3;

/** Memoised because the countdown renders the screen every second. */
const QrImage = memo(function QrImage({ payload, size }: { payload: string; size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={translate('friends.qr.codeLabel')}>
      <QRCode value={payload} size={size} quietZone={spacing.md} color={colors.text} />
    </View>
  );
});

/** "4:12" */
function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function MyQrScreen({ user }: { user: SessionUser }): ReactNode {
  const { code, error, refetch } = useMyQrCode(user.id);
  const newFriend = useScannedBy(user.id, code?.issuedAt);
  const dogs = useMyDogs().data ?? [];
  const isShortScreen = useIsShortScreen();
  const codeSize = Math.min(MAX_CODE_SIZE, Math.round(useWindowDimensions().height * CODE_HEIGHT_RATIO));
  const title = translate('friends.qr.title');

  if (newFriend !== null) {
    return (
      <NewFriendScreen
        friend={newFriend}
        secondaryAction={{
          label: translate('friends.qr.showAgain'),
          onPress: () => router.replace('/friends/qr'),
        }}
      />
    );
  }
  if (code === undefined && error !== null) {
    return (
      <Screen title={title}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <TintedScreen
      title={title}
      footer={
        <Button
          label={translate('friends.qr.scan')}
          icon="scan-outline"
          onPress={() => router.replace('/friends/scan')}
        />
      }
    >
      <ContactCard displayName={user.displayName} dogs={dogs} avatarSize={isShortScreen ? 48 : 96}>
        {code === undefined ? (
          <View style={{ width: codeSize }}>
            <Skeleton cardHeight={codeSize} count={1} />
          </View>
        ) : (
          <QrImage payload={code.payload} size={codeSize} />
        )}
        <View>
          <Tag
            icon="sync-outline"
            label={
              code === undefined
                ? translate('common.loading')
                : translate('friends.qr.renewal', { time: formatCountdown(code.renewalDelayMs) })
            }
          />
        </View>
      </ContactCard>
      <AppText color={colors.textSecondary} isCentered>
        {translate('friends.qr.hint')}
      </AppText>
    </TintedScreen>
  );
}
