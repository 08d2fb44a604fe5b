import type { ReactNode } from 'react';

import { createPeriodUntilTomorrow, createTwoHourPeriod, type Period } from '@domain/alerts/alertSettings';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useUpdateAlertSettings } from '@/hooks/alerts/useAlertSettings';
import { translate } from '@/locales/translate';

export function PauseOptions(): ReactNode {
  const updateSettings = useUpdateAlertSettings();

  function pauseAlerts(createPeriod: (now: number) => Period): void {
    updateSettings({ pause: createPeriod(Date.now()), walk: null });
  }

  return (
    <>
      <SectionTitle title={translate('alerts.pause.title')} />
      <ListGroup>
        <ListRow
          icon="timer-outline"
          title={translate('alerts.pause.twoHours')}
          trailing={null}
          onPress={() => pauseAlerts(createTwoHourPeriod)}
        />
        <ListRow
          icon="moon-outline"
          title={translate('alerts.pause.untilTomorrow')}
          trailing={null}
          onPress={() => pauseAlerts(createPeriodUntilTomorrow)}
        />
      </ListGroup>
    </>
  );
}
