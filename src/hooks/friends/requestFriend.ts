import { translate } from '@/locales/translate';
import { getServerNow } from '@/services/serverClock';

import { submitAction } from '../sync/submitAction';

export function requestFriend(toUserId: string, displayName: string): Promise<boolean> {
  return submitAction(
    { type: 'requestFriend', payload: { toUserId, displayName, requestedAt: getServerNow() } },
    translate('friends.request.sent', { name: displayName }),
  );
}
