import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/app/useNow';
import { openDirections } from '@/hooks/map/directions';
import type { UserWalk } from '@/hooks/walks/useWalks';
import { useRespondWalk } from '@/hooks/walks/walkMutations';
import { formatWalkStart } from '@/locales/formatWalks';
import { translate } from '@/locales/translate';
import { radii, spacing, tones } from '@/theme/theme';

import { Attendees } from './Attendees';

export function WalkCard({ walk }: { walk: UserWalk }): ReactNode {
  const now = useNow(60_000);
  const respond = useRespondWalk(walk.id);
  const { status } = walk;
  const isActive = status === 'unanswered' || status === 'accepted';
  const tone = isActive ? 'green' : 'neutral';
  const start = formatWalkStart(walk.startsAt, now);

  return (
    <Card tone={tone} hasPadding={false}>
      <Touchable style={styles.summary} onPress={() => router.navigate(`/walks/${walk.id}`)}>
        <View style={styles.texts}>
          <AppText variant="captionStrong" color={tones[tone].strong}>
            {status === 'unanswered' ? start : `${start} · ${translate(`walks.statuses.${status}`)}`}
          </AppText>
          <AppText variant={isActive ? 'heading' : 'headline'}>{walk.place.name}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={tones[tone].strong} />
      </Touchable>
      {isActive && (
        <Row isWrapping style={styles.footer}>
          <Attendees walk={walk} />
          {status === 'unanswered' ? (
            <Button
              isSmall
              label={translate('walks.accept')}
              isLoading={respond.isPending}
              onPress={() => respond.run('accepted')}
            />
          ) : (
            <Button
              isSmall
              variant="surface"
              icon="navigate-outline"
              label={translate('common.navigate')}
              onPress={() => openDirections(walk.place)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 2 },
  footer: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
