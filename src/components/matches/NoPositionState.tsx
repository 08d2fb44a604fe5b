import { type ReactNode, useEffect, useRef } from 'react';

import locationIllustration from '@assets/illustrations/state-location.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocationAccess } from '@/hooks/location/useLocationAccess';
import { translate } from '@/locales/translate';
import { showToastForError } from '@/stores/toast';

/** Calls `onRetry` as soon as the permission is granted, in the prompt or in the system settings. */
export function NoPositionState({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { access, requestAccess } = useLocationAccess();
  const isPermissionMissing = access?.permission === 'denied' || access?.permission === 'undetermined';
  const wasPermissionMissingRef = useRef(false);

  useEffect(() => {
    if (wasPermissionMissingRef.current && !isPermissionMissing) {
      onRetry();
    }
    wasPermissionMissingRef.current = isPermissionMissing;
  }, [isPermissionMissing, onRetry]);

  return (
    <EmptyState
      illustration={locationIllustration}
      title={translate('matches.noPosition.title')}
      message={translate(
        isPermissionMissing ? 'matches.noPosition.message' : 'matches.noPosition.unavailable',
      )}
      action={
        isPermissionMissing
          ? {
              label: translate('matches.noPosition.action'),
              icon: 'location-outline',
              onPress: () => void requestAccess('whileUsing').catch(showToastForError),
            }
          : { label: translate('common.retry'), icon: 'refresh-outline', onPress: onRetry }
      }
    />
  );
}
