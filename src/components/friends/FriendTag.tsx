import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { translate } from '@/locales/translate';

export function FriendTag(): ReactNode {
  return <Tag icon="people-outline" tone="green" label={translate('friends.request.friends')} />;
}
