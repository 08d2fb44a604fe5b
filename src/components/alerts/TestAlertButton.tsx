import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { showTestAlert } from '@/services/zoneAlerts/alertNotifications';
import { showToast, showToastForError } from '@/stores/toast';

export function TestAlertButton(): ReactNode {
  const { push } = useServices();
  const { permission } = useNotificationPermission('zoneAlerts');
  const { mutate: sendTestAlert, isPending } = useMutation({
    mutationFn: () => showTestAlert(push),
    onSuccess: () => showToast(translate('alerts.test.sent')),
    onError: showToastForError,
  });

  return (
    <Button
      isSmall
      variant="secondary"
      icon="notifications-outline"
      label={translate('alerts.test.action')}
      isDisabled={permission !== 'granted'}
      isLoading={isPending}
      onPress={sendTestAlert}
    />
  );
}
