import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useAlertSettings } from '@/hooks/alerts/useAlertSettings';
import { useStatusRemedy } from '@/hooks/alerts/useStatusRemedy';
import { formatCityDate } from '@/locales/formatDates';
import { formatTime } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';
import { isActiveStatus, type MonitoringStatus } from '@/services/zoneAlerts/monitoringStatus';
import { tones } from '@/theme/theme';

import { getStatusAppearance } from './statusAppearance';

function formatEndTime(endsAt: number): string {
  const isMidnight = formatCityDate(endsAt, 'HH:mm') === '00:00';
  return isMidnight ? translate('alerts.pause.midnight') : formatTime(endsAt);
}

/** Says what is being monitored, with the action that changes it. */
export function StatusCard({ status }: { status: MonitoringStatus }): ReactNode {
  const settings = useAlertSettings();
  const { applyRemedy, isPending } = useStatusRemedy();
  const { icon, tone } = getStatusAppearance(status);
  const period = status === 'paused' ? settings?.pause : settings?.walk;
  const time = period ? formatEndTime(period.endsAt) : '';

  return (
    <Card tone={tone}>
      <Row gap="md">
        <Icon name={icon} size={28} color={tones[tone].strong} />
        <View style={styles.texts}>
          <AppText variant="headline" color={tones[tone].strong}>
            {translate(`alerts.status.${status}.title`)}
          </AppText>
          <AppText>{translate(`alerts.status.${status}.message`, { time })}</AppText>
        </View>
      </Row>
      {status === 'always' ? (
        <AppText variant="caption">
          {translate(Platform.OS === 'android' ? 'alerts.androidLimit' : 'alerts.iosLimit')}
        </AppText>
      ) : (
        <Button
          isSmall
          variant={isActiveStatus(status) ? 'surface' : 'primary'}
          label={translate(`alerts.status.${status}.remedy`)}
          isLoading={isPending}
          onPress={() => applyRemedy(status)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
