import type { ReactNode } from 'react';

import cover from '@assets/illustrations/cover-alerts.webp';

import { ListGroup } from '@/components/ui/ListGroup';
import { PermissionRow } from '@/components/ui/PermissionRow';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { translate } from '@/locales/translate';
import { showToastForError } from '@/stores/toast';

import { OnboardingPage, type OnboardingStepProps } from './OnboardingPage';

export function AlertsStep(props: OnboardingStepProps): ReactNode {
  const { permission = 'undetermined', requestPermission } = useNotificationPermission();

  function requestAndComplete(): void {
    requestPermission().catch(showToastForError).finally(props.onComplete);
  }

  return (
    <OnboardingPage
      {...props}
      cover={cover}
      title={translate('alerts.onboarding.title')}
      message={translate('alerts.onboarding.message')}
      action={permission === 'undetermined' ? { onPress: requestAndComplete } : undefined}
    >
      <ListGroup>
        <PermissionRow
          icon="notifications-outline"
          tone="red"
          title={translate('alerts.permissions.notifications')}
          subtitle={translate('alerts.permissions.notificationsHint')}
          status={permission}
        />
      </ListGroup>
    </OnboardingPage>
  );
}
