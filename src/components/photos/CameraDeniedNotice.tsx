import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import { showToastForError } from '@/stores/toast';

export function CameraDeniedNotice(): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <Notice
      icon="camera-outline"
      tone="orange"
      title={translate('dogs.photo.cameraDeniedTitle')}
      message={translate('dogs.photo.cameraDeniedMessage')}
      actionLabel={translate('dogs.photo.openSettings')}
      onPress={() => void openSystemSettings().catch(showToastForError)}
    />
  );
}
