import type { ReactNode } from 'react';

import type { Contact } from '@domain/friends/network';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useSinglePress } from '@/hooks/app/useSinglePress';
import { useRespondRequest } from '@/hooks/friends/friendMutations';
import { translate } from '@/locales/translate';

import { ContactActionRow } from './ContactRow';

function ReceivedRequestRow({ sender }: { sender: Contact }): ReactNode {
  const name = sender.displayName;
  const respond = useRespondRequest(sender.userId, name);
  const respondOnce = useSinglePress(respond.run);
  return (
    <ContactActionRow contact={sender}>
      <IconButton
        icon="close"
        label={translate('friends.request.declineLabel', { name })}
        isDisabled={respond.isPending}
        onPress={() => respondOnce('decline')}
      />
      <IconButton
        icon="checkmark"
        variant="primary"
        label={translate('friends.request.acceptLabel', { name })}
        isDisabled={respond.isPending}
        onPress={() => respondOnce('accept')}
      />
    </ContactActionRow>
  );
}

export function ReceivedRequests({ senders }: { senders: readonly Contact[] }): ReactNode {
  if (senders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={translate('friends.network.received', { count: senders.length })} />
      <ListGroup>
        {senders.map((sender) => (
          <ReceivedRequestRow key={sender.userId} sender={sender} />
        ))}
      </ListGroup>
    </>
  );
}
