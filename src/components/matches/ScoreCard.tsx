import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dog } from '@domain/dogs/dog';
import type { Match } from '@domain/matches/matchContracts';
import { MAX_SCORE_PARTS, type ScoreParts } from '@domain/matches/score';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { formatDogAge, formatEnergy } from '@/components/dogs/dogTexts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { colors, radii, spacing, tones } from '@/theme/theme';

import { formatScore } from './matchTexts';

interface ScorePartProps {
  part: keyof ScoreParts;
  scoreParts: ScoreParts;
  /** What the other dog is like in this respect. */
  detail: string;
}

function ScorePart({ part, scoreParts, detail }: ScorePartProps): ReactNode {
  const maximum = MAX_SCORE_PARTS[part];
  const label = translate(`matches.detail.parts.${part}`);
  const points = translate('matches.detail.points', { points: Math.round(scoreParts[part]), maximum });
  return (
    <View accessible role="group" aria-label={`${label}, ${detail}, ${points}`} style={styles.part}>
      <Row>
        <View style={styles.partTexts}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
        <AppText variant="captionStrong">{points}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * scoreParts[part]) / maximum}%` }]} />
      </View>
    </View>
  );
}

export function ScoreCard({ dog, match }: { dog: Dog; match: Match }): ReactNode {
  const { scoreParts } = match;
  const count = match.sharedTraits.length;
  return (
    <Card>
      <Row>
        <DogAvatar dog={dog} size={36} />
        <AppText role="heading" variant="headline" style={styles.flexible}>
          {translate('matches.detail.compatibility', { name: dog.name })}
        </AppText>
        <AppText variant="heading" color={tones.green.strong}>
          {formatScore(match.score)}
        </AppText>
      </Row>
      <ScorePart
        part="traits"
        scoreParts={scoreParts}
        detail={translate(count === 0 ? 'matches.detail.noSharedTrait' : 'matches.detail.sharedTraits', {
          count,
        })}
      />
      <ScorePart part="energy" scoreParts={scoreParts} detail={formatEnergy(match.energy)} />
      <ScorePart part="size" scoreParts={scoreParts} detail={translate(`common.dogSizes.${match.size}`)} />
      <ScorePart part="age" scoreParts={scoreParts} detail={formatDogAge(match.ageYears)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.xs },
  partTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  flexible: { flex: 1 },
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radii.round, backgroundColor: tones.green.strong },
});
