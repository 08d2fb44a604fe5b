import { translate } from '@/locales/translate';

import { submitAction } from '../sync/submitAction';

export function requestFriend(toUserId: string, displayName: string): Promise<boolean> {
  return submitAction(
    { type: 'requestFriend', payload: { toUserId, displayName, requestedAt: Date.now() } },
    translate('friends.request.sent', { name: displayName }),
  );
}
