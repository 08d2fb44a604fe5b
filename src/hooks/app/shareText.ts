import { Share } from 'react-native';

import { showToastForError } from '@/stores/toast';

export function shareText(message: string): void {
  Share.share({ message }).catch(showToastForError);
}
