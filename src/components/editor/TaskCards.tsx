import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getVerificationNeed } from '@domain/editor/placeVerification';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useReportInbox } from '@/hooks/editor/useReportInbox';
import { usePlaces } from '@/hooks/places/usePlaces';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { spacing, type Tone, tones } from '@/theme/theme';

interface TaskCardProps {
  icon: IconName;
  tone: Tone;
  /** Undefined until it is known. */
  count: number | undefined;
  labelKey: 'editor.home.reports' | 'editor.home.unverifiedPlaces';
  onPress: () => void;
}

function TaskCard({ icon, tone, count, labelKey, onPress }: TaskCardProps): ReactNode {
  const color = tones[tone].strong;
  return (
    <Card tone={tone} style={styles.card} onPress={onPress}>
      <Icon name={icon} size={24} color={color} />
      <View>
        <AppText variant="display" color={color}>
          {count === undefined ? '–' : formatInteger(count)}
        </AppText>
        <AppText variant="bodyStrong" color={color}>
          {translate(labelKey, { count: count ?? 2 })}
        </AppText>
      </View>
    </Card>
  );
}

export function TaskCards({ now }: { now: number }): ReactNode {
  const { data: inbox } = useReportInbox();
  const { records, status } = usePlaces();
  const unverifiedCount = records.filter((place) => getVerificationNeed(place, now) !== null).length;
  return (
    <Row gap="md" isWrapping style={styles.row}>
      <TaskCard
        icon="flag-outline"
        tone="red"
        count={inbox?.totalCount}
        labelKey="editor.home.reports"
        onPress={() => router.navigate('/editor/reports')}
      />
      <TaskCard
        icon="help-circle-outline"
        tone="orange"
        count={status === 'ready' ? unverifiedCount : undefined}
        labelKey="editor.home.unverifiedPlaces"
        onPress={() => router.navigate('/editor/places?filter=unverified')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  // Half a row each, until a large font makes a label wider.
  card: { flexGrow: 1, minWidth: '47%', gap: spacing.sm },
});
