import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useMonitoringStatus } from '@/hooks/alerts/useMonitoringStatus';
import { useStartWalk } from '@/hooks/alerts/useStartWalk';
import { translate } from '@/locales/translate';
import { canStartWalk } from '@/services/zoneAlerts/monitoringStatus';
import { tones } from '@/theme/theme';

import { ShieldSheet } from './ShieldSheet';
import { getStatusAppearance } from './statusAppearance';

/** The map's shield, which shows the status, under the button that starts a walk in one tap. */
export function ShieldControls(): ReactNode {
  const status = useMonitoringStatus();
  const { startWalk, isPending } = useStartWalk();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (status === undefined) {
    return null;
  }
  const { icon, tone } = getStatusAppearance(status);
  return (
    <>
      {canStartWalk(status) && (
        <IconButton
          icon="walk"
          label={translate('alerts.walk.title')}
          variant="surface"
          isDisabled={isPending}
          onPress={startWalk}
        />
      )}
      <IconButton
        icon={icon}
        iconColor={status === 'walk' ? undefined : tones[tone].strong}
        label={translate('alerts.shield', { status: translate(`alerts.status.${status}.title`) })}
        variant={status === 'walk' ? 'primary' : 'surface'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShieldSheet status={status} onStartWalk={startWalk} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
