import type { ReactNode } from 'react';

import cover from '@assets/illustrations/cover-location.webp';

import { ListGroup } from '@/components/ui/ListGroup';
import { PermissionRow } from '@/components/ui/PermissionRow';
import { useLocationAccess } from '@/hooks/location/useLocationAccess';
import { translate } from '@/locales/translate';
import { hasForegroundPermission } from '@/services/device/locationGateway';
import { showToastForError } from '@/stores/toast';

import { OnboardingPage, type OnboardingStepProps } from './OnboardingPage';

export function LocationStep(props: OnboardingStepProps): ReactNode {
  const { access, requestAccess } = useLocationAccess();
  const permission = access?.permission ?? 'undetermined';
  const isGranted = hasForegroundPermission(permission);

  function requestLocationAccess(level: 'whileUsing' | 'always'): void {
    requestAccess(level).catch(showToastForError);
  }

  return (
    <OnboardingPage
      {...props}
      cover={cover}
      title={translate('onboarding.location.title')}
      message={translate(
        permission === 'denied' ? 'onboarding.location.deniedMessage' : 'onboarding.location.message',
      )}
      // The explainer leads to the system prompt, where the user can refuse: Apple rejects a button that skips it.
      action={
        permission === 'undetermined' ? { onPress: () => requestLocationAccess('whileUsing') } : undefined
      }
    >
      <ListGroup>
        <PermissionRow
          icon="navigate-outline"
          tone="blue"
          title={translate('onboarding.location.whileUsingTitle')}
          subtitle={translate('onboarding.location.whileUsingMessage')}
          status={isGranted ? 'granted' : permission}
        />
        <PermissionRow
          icon="shield-checkmark-outline"
          tone="green"
          title={translate('onboarding.location.alwaysTitle')}
          subtitle={translate('onboarding.location.alwaysMessage')}
          status={permission === 'always' ? 'granted' : 'undetermined'}
          onRequest={isGranted ? () => requestLocationAccess('always') : undefined}
        />
      </ListGroup>
    </OnboardingPage>
  );
}
