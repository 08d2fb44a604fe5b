import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect } from 'react';

import cameraIllustration from '@assets/illustrations/state-camera.webp';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { showToastForError } from '@/stores/toast';

/** Renders `children` once the camera is allowed. Until then it explains why it is needed. */
export function CameraPermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { openSystemSettings } = useServices();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const isForeground = useIsForeground();

  // The user may come back from the system settings with another choice.
  useEffect(() => {
    if (isForeground) {
      readPermission().catch(showToastForError);
    }
  }, [isForeground, readPermission]);

  if (permission?.granted) {
    return children;
  }
  const isDenied = permission?.status === PermissionStatus.DENIED;
  return (
    <Screen
      title={translate('friends.scan.title')}
      footer={
        // Android shows its prompt again after a first denial, and after a one-time permission has expired.
        isDenied &&
        permission.canAskAgain && (
          <Button
            label={translate('friends.scan.camera.askAgain')}
            variant="secondary"
            onPress={() => void requestPermission().catch(showToastForError)}
          />
        )
      }
    >
      {permission !== null && (
        <EmptyState
          illustration={cameraIllustration}
          title={translate(isDenied ? 'friends.scan.camera.deniedTitle' : 'friends.scan.camera.title')}
          message={translate('friends.scan.camera.message')}
          action={{
            label: translate(isDenied ? 'friends.scan.camera.openSettings' : 'friends.scan.camera.allow'),
            onPress: () =>
              void (isDenied ? openSystemSettings() : requestPermission()).catch(showToastForError),
          }}
        />
      )}
    </Screen>
  );
}
