import { onlineManager } from '@tanstack/react-query';

import { translate } from '@/locales/translate';
import { playSuccessHaptic } from '@/services/device/haptics';
import type { SyncAction } from '@/stores/syncActions/registry';
import { enqueueAction } from '@/stores/syncQueue';
import { showErrorToast, showToast } from '@/stores/toast';

/** Enqueues `action` and tells the user the outcome. Resolves to false when it could not be stored. */
export async function submitAction(action: SyncAction, successMessage: string): Promise<boolean> {
  try {
    await enqueueAction(action);
  } catch {
    showErrorToast(translate('sync.storageFailed'));
    return false;
  }
  playSuccessHaptic();
  showToast(onlineManager.isOnline() ? successMessage : translate('sync.storedOffline'));
  return true;
}
