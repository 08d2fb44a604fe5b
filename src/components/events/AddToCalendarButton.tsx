import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { CityEvent } from '@domain/events/event';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { createCalendarFile } from '@/services/events/calendarFile';
import { getServerNow } from '@/services/serverClock';
import { showErrorToast } from '@/stores/toast';

export function AddToCalendarButton({ event }: { event: CityEvent }): ReactNode {
  const { shareFile } = useServices();
  const { mutate: shareCalendarFile, isPending } = useMutation({
    mutationFn: () => shareFile(createCalendarFile(event, getServerNow())),
    onError: () => showErrorToast(translate('events.calendarFailed')),
  });

  return (
    <Button
      label={translate('events.addToCalendar')}
      icon="calendar-clear-outline"
      variant="secondary"
      isLoading={isPending}
      onPress={shareCalendarFile}
    />
  );
}
