import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/matches/matchContracts';

import { DogPicture } from '@/components/dogs/DogPicture';
import { formatBreedAndAge, formatTrait } from '@/components/dogs/dogTexts';
import { FriendRequestButton } from '@/components/friends/FriendRequestButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

import { formatApproxDistance, formatScore } from './matchTexts';

/** The height of a card whose texts each fit on one line. */
export const MATCH_CARD_HEIGHT = 328;

export function MatchCard({ match }: { match: Match }): ReactNode {
  const { dogId, name, score, sex, sharedTraits } = match;
  const details = formatBreedAndAge(match);
  const distance = formatApproxDistance(match.distanceMeters);

  return (
    <Card hasPadding={false} style={styles.card}>
      {/* It lies under the content, so that the whole card opens the dog without containing the request button. */}
      <Touchable
        aria-label={translate('matches.cardLabel', { name, details, score, distance })}
        style={StyleSheet.absoluteFill}
        onPress={() => router.navigate(`/matches/${dogId}`)}
      >
        <DogPicture dog={match} shape="wide" style={styles.picture} />
      </Touchable>
      <View aria-hidden style={[styles.picture, styles.inert]}>
        <Row isWrapping style={styles.badges}>
          <Row gap="xs" style={[styles.badge, styles.scoreBadge]}>
            <Icon name="sparkles-outline" size={14} color={colors.textInverse} />
            <AppText variant="captionStrong" color={colors.textInverse}>
              {formatScore(score)}
            </AppText>
          </Row>
          <View style={styles.badge}>
            <AppText variant="captionStrong">{distance}</AppText>
          </View>
        </Row>
      </View>
      <View style={styles.body}>
        <Row isWrapping style={styles.passThrough}>
          <View aria-hidden style={[styles.titles, styles.inert]}>
            <AppText variant="heading" numberOfLines={2}>
              {name}
            </AppText>
            <AppText color={colors.textSecondary}>{details}</AppText>
          </View>
          <View>
            {/* The list recycles cards, and the key keeps a pending state from passing to another owner. */}
            <FriendRequestButton key={match.ownerId} ownerId={match.ownerId} ownerName={match.ownerName} />
          </View>
        </Row>
        {sharedTraits.length > 0 && (
          <Row isWrapping gap="xs" style={styles.inert}>
            <AppText variant="caption" color={colors.textSecondary} style={styles.traitsLabel}>
              {translate('matches.inCommon')}
            </AppText>
            {sharedTraits.map((trait) => (
              <Tag key={trait} tone="green" label={formatTrait(trait, sex)} />
            ))}
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  picture: { width: '100%', aspectRatio: 350 / 216 },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
  badges: { justifyContent: 'space-between', padding: 14 },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  scoreBadge: { backgroundColor: colors.primary },
  body: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md, pointerEvents: 'box-none' },
  titles: { flexGrow: 1, flexBasis: '52%' },
  traitsLabel: { marginRight: spacing.xs },
});
