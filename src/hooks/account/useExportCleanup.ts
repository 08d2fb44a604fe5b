import { useEffect } from 'react';

import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';

/** Deletes the exported account data from the phone's cache at launch, and whenever the user changes. */
export function useExportCleanup(): void {
  const { deleteSharedFile } = useServices();
  const userId = useUser()?.id;

  useEffect(() => {
    try {
      deleteSharedFile(translate('account.export.fileName'));
    } catch (error) {
      console.warn('Failed to delete the account export', error);
    }
  }, [deleteSharedFile, userId]);
}
