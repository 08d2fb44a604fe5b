import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FactLine } from '@/components/ui/FactLine';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentZone } from '@/hooks/alerts/useCurrentZone';
import { translate } from '@/locales/translate';
import { canStartWalk, type MonitoringStatus } from '@/services/zoneAlerts/monitoringStatus';
import { colors } from '@/theme/theme';

import { StatusCard } from './StatusCard';

interface ShieldSheetProps {
  status: MonitoringStatus;
  onStartWalk: () => void;
  onClose: () => void;
}

export function ShieldSheet({ status, onStartWalk, onClose }: ShieldSheetProps): ReactNode {
  const isOutsideZones = useCurrentZone() === null;

  function startWalk(): void {
    onClose();
    onStartWalk();
  }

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
          <Button icon="walk" label={translate('alerts.walk.start')} onPress={startWalk} />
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
