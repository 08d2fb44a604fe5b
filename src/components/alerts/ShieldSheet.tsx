import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FactLine } from '@/components/ui/FactLine';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentZone } from '@/hooks/alerts/useCurrentZone';
import { useStartWalk } from '@/hooks/alerts/useStartWalk';
import { translate } from '@/locales/translate';
import { canStartWalk, type MonitoringStatus } from '@/services/zoneAlerts/monitoringStatus';
import { colors } from '@/theme/theme';

import { StatusCard } from './StatusCard';

export function ShieldSheet({
  status,
  onClose,
}: {
  status: MonitoringStatus;
  onClose: () => void;
}): ReactNode {
  const isOutsideZones = useCurrentZone() === null;
  const { startWalk, isPending } = useStartWalk();

  function openSettings(): void {
    onClose();
    router.navigate('/account/alerts');
  }

  return (
    <Sheet title={translate('alerts.title')} onClose={onClose}>
      <StatusCard status={status} />
      {isOutsideZones && <FactLine icon="location-outline" text={translate('alerts.here.noKnownZone')} />}
      {canStartWalk(status) && (
        <>
          <Button
            icon="walk"
            label={translate('alerts.walk.start')}
            isLoading={isPending}
            onPress={startWalk}
          />
          <AppText variant="caption" color={colors.textSecondary} isCentered>
            {translate('alerts.walk.hint')}
          </AppText>
        </>
      )}
      <Button
        isSmall
        variant="secondary"
        icon="options-outline"
        label={translate('alerts.settingsLink')}
        onPress={openSettings}
      />
    </Sheet>
  );
}
