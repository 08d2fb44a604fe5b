import type { ReactNode } from 'react';

import { BlockedList } from '@/components/friends/BlockedList';
import { SignInPrompt } from '@/components/friends/SignInPrompt';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function BlockedScreen(): ReactNode {
  const user = useUser();
  return (
    <Screen title={translate('friends.blocked.title')}>
      {user === null ? <SignInPrompt /> : <BlockedList />}
    </Screen>
  );
}
