import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { SignedOutScreen } from '@/components/friends/SignedOutScreen';
import { WalkDetail } from '@/components/walks/WalkDetail';
import { useWalks } from '@/hooks/walks/useWalks';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function WalkScreen(): ReactNode {
  const { walkId } = useLocalSearchParams<{ walkId: string }>();
  const user = useUser();
  const { data: walks, error, refetch } = useWalks();
  const walk = walks?.find(({ id }) => id === walkId);

  if (user === null) {
    return <SignedOutScreen />;
  }
  if (walk === undefined) {
    return (
      <MissingRecordScreen
        content={{ status: walks === undefined ? 'loading' : 'ready', error, refresh: refetch }}
        title={translate('walks.detail.missingTitle')}
        message={translate('walks.detail.missingMessage')}
      />
    );
  }
  return <WalkDetail walk={walk} />;
}
