import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Walk } from '@domain/walks/walk';

import { getPlaceCover } from '@/components/places/placeAppearance';
import { AppText } from '@/components/ui/AppText';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { FactLine } from '@/components/ui/FactLine';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { shareText } from '@/hooks/app/shareText';
import { useNow } from '@/hooks/app/useNow';
import { getShareableMapUrl } from '@/hooks/map/directions';
import type { UserWalk } from '@/hooks/walks/useWalks';
import { formatAbsoluteWalkStart, formatWalkStart } from '@/locales/formatWalks';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';
import { colors, spacing, tones } from '@/theme/theme';

import { ParticipantList } from './ParticipantList';
import { WalkActions } from './WalkActions';

function shareWalk({ place, startsAt, note, isCancelled }: Walk): void {
  const title = translate(isCancelled ? 'walks.share.cancelled' : 'walks.share.scheduled', {
    place: place.name,
  });
  const details = isCancelled ? [] : [note, getShareableMapUrl(place)];
  shareText([title, formatAbsoluteWalkStart(startsAt), ...details].filter(Boolean).join('\n'));
}

export function WalkDetail({ walk }: { walk: UserWalk }): ReactNode {
  const now = useNow(60_000);
  const isHost = useUser()?.id === walk.hostId;
  const { place, participants, note, isCancelled } = walk;
  const hostName = participants.find(({ userId }) => userId === walk.hostId)?.displayName ?? '';
  const shareNotice = (
    <Notice
      icon="paper-plane-outline"
      tone="blue"
      title={translate('walks.detail.shareTitle')}
      message={translate('walks.detail.shareMessage')}
      onPress={() => shareWalk(walk)}
    />
  );

  return (
    <CoverScreen
      title={place.name}
      cover={<Image source={getPlaceCover(place)} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      headerAction={
        <IconButton
          icon="share-outline"
          label={translate('common.share')}
          variant="surface"
          onPress={() => shareWalk(walk)}
        />
      }
      footer={!isCancelled && <WalkActions walk={walk} isHost={isHost} />}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" color={isCancelled ? colors.textSecondary : tones.green.strong}>
          {formatWalkStart(walk.startsAt, now)}
        </AppText>
        <AppText role="heading" variant="title">
          {place.name}
        </AppText>
        <AppText color={colors.textSecondary}>
          {translate(isHost ? 'walks.detail.hostedByYou' : 'walks.detail.hostedBy', { name: hostName })}
        </AppText>
      </View>
      {isCancelled && (
        <Notice
          icon="close-circle-outline"
          tone="red"
          title={translate('walks.detail.cancelledTitle')}
          message={translate('walks.detail.cancelledMessage')}
        />
      )}
      {note !== '' && <FactLine icon="chatbubble-outline" text={translate('walks.detail.note', { note })} />}
      <FactLine
        icon="location-outline"
        text={[place.address, translate('walks.detail.openPlace')].filter(Boolean).join(' · ')}
        onPress={() => router.navigate(`/places/${place.id}`)}
      />
      {isHost && shareNotice}
      {!isCancelled && <ParticipantList participants={participants} />}
      {!isHost && shareNotice}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
