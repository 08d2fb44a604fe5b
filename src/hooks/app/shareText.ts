import { Share } from 'react-native';

import { toastError } from '@/stores/toast';

export function shareText(message: string): void {
  Share.share({ message }).catch(toastError);
}
