import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { ContactProfile } from '@/components/friends/ContactProfile';
import { SignedOutScreen } from '@/components/friends/SignedOutScreen';
import { useNetwork } from '@/hooks/friends/useNetwork';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function ContactScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const user = useUser();
  const { data: network, error, refetch } = useNetwork();
  const { friends = [], receivedRequests = [], sentRequests = [] } = network ?? {};
  const contact = [...friends, ...receivedRequests, ...sentRequests].find((other) => other.userId === userId);

  if (user === null) {
    return <SignedOutScreen />;
  }
  if (contact === undefined) {
    return (
      <MissingRecordScreen
        content={{ status: network === undefined ? 'loading' : 'ready', error, refresh: refetch }}
        title={translate('friends.profile.missingTitle')}
        message={translate('friends.profile.missingMessage')}
      />
    );
  }
  return <ContactProfile contact={contact} isFriend={friends.includes(contact)} />;
}
