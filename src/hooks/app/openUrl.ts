import * as Linking from 'expo-linking';

import { translate } from '@/locales/translate';
import { showErrorToast } from '@/stores/toast';

export function openUrl(url: string, failureMessage = translate('common.errors.openUrl')): void {
  Linking.openURL(url).catch(() => showErrorToast(failureMessage));
}
