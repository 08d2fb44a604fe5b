import type { ReactNode } from 'react';

import type { Contact } from '@domain/friends/network';

import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCancelRequest } from '@/hooks/friends/friendMutations';
import { type QueuedRequest, useQueuedRequests } from '@/hooks/friends/useQueuedRequests';
import { translate } from '@/locales/translate';
import { removeItem } from '@/stores/syncQueue';
import { showToastForError } from '@/stores/toast';
import { sizes } from '@/theme/theme';

import { ContactActionRow } from './ContactRow';

interface CancelButtonProps {
  name: string;
  isLoading: boolean;
  onPress: () => void;
}

function CancelButton({ name, ...buttonProps }: CancelButtonProps): ReactNode {
  return (
    <Button
      {...buttonProps}
      isSmall
      variant="secondary"
      label={translate('common.cancel')}
      accessibilityLabel={translate('friends.request.cancelLabel', { name })}
    />
  );
}

function SentRequestRow({ recipient }: { recipient: Contact }): ReactNode {
  const cancel = useCancelRequest(recipient.userId);
  return (
    <ContactActionRow contact={recipient}>
      <CancelButton name={recipient.displayName} isLoading={cancel.isPending} onPress={cancel.run} />
    </ContactActionRow>
  );
}

function QueuedRequestRow({
  request: { item, displayName, isSending },
}: {
  request: QueuedRequest;
}): ReactNode {
  return (
    <ListRow
      title={displayName}
      subtitle={translate(isSending ? 'friends.request.sending' : 'sync.willSync')}
      leading={<DogAvatar dog={undefined} size={sizes.touchTarget} />}
      trailing={
        <CancelButton
          name={displayName}
          isLoading={isSending}
          onPress={() => void removeItem(item).catch(showToastForError)}
        />
      }
    />
  );
}

/** The requests that wait in the sync queue, then those that wait for their recipient. */
export function SentRequests({ recipients }: { recipients: readonly Contact[] }): ReactNode {
  const queuedRequests = useQueuedRequests().filter(
    ({ toUserId }) => !recipients.some(({ userId }) => userId === toUserId),
  );
  const count = queuedRequests.length + recipients.length;
  if (count === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={translate('friends.network.sent', { count })} />
      <ListGroup>
        {queuedRequests.map((request) => (
          <QueuedRequestRow key={request.item.id} request={request} />
        ))}
        {recipients.map((recipient) => (
          <SentRequestRow key={recipient.userId} recipient={recipient} />
        ))}
      </ListGroup>
    </>
  );
}
