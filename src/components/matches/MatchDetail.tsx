import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dog } from '@domain/dogs/dog';
import type { Match } from '@domain/matches/matchContracts';

import { DogPicture } from '@/components/dogs/DogPicture';
import { formatBreedAndAge, formatTrait } from '@/components/dogs/dogTexts';
import { BlockUserSheet } from '@/components/friends/BlockUserSheet';
import { FriendRequestButton } from '@/components/friends/FriendRequestButton';
import { PendingReportNotice } from '@/components/reports/PendingReportNotice';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { AppText } from '@/components/ui/AppText';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { TagList } from '@/components/ui/TagList';
import { goBack } from '@/hooks/app/goBack';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { formatApproxDistance } from './matchTexts';
import { ScoreCard } from './ScoreCard';

export function MatchDetail({ dog, match }: { dog: Dog; match: Match }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const { dogId, name, sex, ownerId, ownerName } = match;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <CoverScreen
      title={name}
      cover={<DogPicture dog={match} shape="wide" style={StyleSheet.absoluteFill} />}
      footer={
        <Row isWrapping>
          <View style={styles.owner}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {translate('matches.detail.owner', { name: ownerName })}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {formatApproxDistance(match.distanceMeters)}
            </AppText>
          </View>
          <View>
            <FriendRequestButton ownerId={ownerId} ownerName={ownerName} />
          </View>
        </Row>
      }
    >
      <View>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText
          color={colors.textSecondary}
        >{`${formatBreedAndAge(match)} · ${translate(`dogs.sexes.${sex}`)}`}</AppText>
      </View>
      <TagList
        tags={match.traits.map((trait) => ({
          label: formatTrait(trait, sex),
          tone: match.sharedTraits.includes(trait) ? 'green' : 'neutral',
        }))}
      />
      <ScoreCard dog={dog} match={match} />
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={translate('matches.detail.report')}
          onPress={() => setOpenSheet('report')}
        />
        <ListRow
          icon="ban-outline"
          title={translate('matches.detail.block', { name: ownerName })}
          isDestructive
          onPress={() => setOpenSheet('block')}
        />
      </ListGroup>
      <PendingReportNotice subjectId={dogId} />
      {openSheet === 'report' && (
        <ReportSheet subject={{ type: 'dog', id: dogId, name }} onClose={closeSheet} />
      )}
      {openSheet === 'block' && (
        <BlockUserSheet userId={ownerId} name={ownerName} onClose={closeSheet} onBlocked={goBack} />
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  owner: { flexGrow: 1, flexBasis: '40%' },
});
