import { Share } from 'react-native';

import { showFailureToast } from '@/stores/toast';

export function shareText(message: string): void {
  Share.share({ message }).catch(showFailureToast);
}
