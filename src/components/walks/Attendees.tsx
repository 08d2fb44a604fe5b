import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Walk } from '@domain/walks/walk';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useParticipantDogs } from '@/hooks/walks/useParticipantDogs';
import { formatNames } from '@/locales/formatNames';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';
import { colors, radii, spacing } from '@/theme/theme';

const MAX_SHOWN_COUNT = 2;

/** Summarises the other users who have accepted `walk`. */
export function Attendees({ walk }: { walk: Walk }): ReactNode {
  const ownId = useUser()?.id;
  const getDogs = useParticipantDogs();
  const attendees = walk.participants.filter(
    ({ userId, response }) => response === 'accepted' && userId !== ownId,
  );
  const shownAttendees = attendees.slice(0, MAX_SHOWN_COUNT);
  const names = shownAttendees.map(({ displayName }) => displayName);
  if (attendees.length > MAX_SHOWN_COUNT) {
    names.push(translate('walks.others', { count: attendees.length - MAX_SHOWN_COUNT }));
  }

  return (
    <Row style={styles.row}>
      {shownAttendees.map(({ userId }, index) => (
        <View key={userId} style={[styles.avatar, index > 0 && styles.overlapping]}>
          <DogAvatar dog={getDogs(userId)[0]} size={32} />
        </View>
      ))}
      <AppText variant="caption" color={colors.textSecondary} numberOfLines={2} style={styles.names}>
        {names.length === 0 ? translate('walks.noAttendees') : formatNames(names)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexBasis: '48%' },
  avatar: { padding: 2, borderRadius: radii.round, backgroundColor: colors.surface },
  overlapping: { marginLeft: -spacing.screen },
  names: { flex: 1 },
});
