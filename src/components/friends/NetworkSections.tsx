import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { UpcomingWalks } from '@/components/walks/UpcomingWalks';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useNetwork } from '@/hooks/friends/useNetwork';
import { translate } from '@/locales/translate';

import { ContactRow } from './ContactRow';
import { NoFriendsState } from './NoFriendsState';
import { ReceivedRequests } from './ReceivedRequests';
import { SentRequests } from './SentRequests';

export function NetworkSections({ onRetry }: { onRetry: () => void }): ReactNode {
  const { data: network, error } = useNetwork();
  const isOnline = useIsOnline();

  if (network === undefined) {
    const isLoading = error === null && isOnline;
    return (
      <>
        {!isLoading && <UpcomingWalks canPropose={false} />}
        <SentRequests recipients={[]} />
        {isLoading ? <Skeleton /> : <ErrorState error={error} onRetry={onRetry} />}
      </>
    );
  }

  const { friends, receivedRequests, sentRequests } = network;
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={translate('friends.network.offlineTitle')}
          message={translate('friends.network.offlineMessage')}
        />
      )}
      {isOnline && error !== null && (
        <Notice
          icon="alert-circle-outline"
          message={translate('friends.network.staleMessage')}
          actionLabel={translate('common.retry')}
          onPress={onRetry}
        />
      )}
      <ReceivedRequests senders={receivedRequests} />
      <UpcomingWalks canPropose={friends.length > 0} />
      {friends.length > 0 && (
        <>
          <SectionTitle title={translate('friends.network.friends')} detail={String(friends.length)} />
          <ListGroup>
            {friends.map((friend) => (
              <ContactRow key={friend.userId} contact={friend} />
            ))}
          </ListGroup>
        </>
      )}
      <SentRequests recipients={sentRequests} />
      {friends.length === 0 && <NoFriendsState title={translate('friends.network.emptyTitle')} />}
    </>
  );
}
