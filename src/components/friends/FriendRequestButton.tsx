import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRelation } from '@domain/friends/relations';

import { PendingSyncTag } from '@/components/sync/PendingSyncTag';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useRespondRequest } from '@/hooks/friends/friendMutations';
import { requestFriend } from '@/hooks/friends/requestFriend';
import { useRelations } from '@/hooks/friends/useRelations';
import { useQueuedRequests } from '@/hooks/friends/useQueuedRequests';
import { formatCityDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

import { FriendTag } from './FriendTag';

interface FriendRequestButtonProps {
  ownerId: string;
  ownerName: string;
}

/** The action, or the state, that applies between the signed-in user and a dog's owner. */
export function FriendRequestButton({ ownerId, ownerName: name }: FriendRequestButtonProps): ReactNode {
  const relations = useRelations();
  const queuedRequest = useQueuedRequests().find(({ toUserId }) => toUserId === ownerId);
  const respond = useRespondRequest(ownerId, name);
  const enqueuing = useMutation({ mutationFn: () => requestFriend(ownerId, name) });
  const relation = relations.data && getRelation(relations.data, ownerId);

  if (queuedRequest !== undefined && !queuedRequest.isSending) {
    return <PendingSyncTag />;
  }
  if (relation?.status === 'friends') {
    return <FriendTag />;
  }
  if (relation?.status === 'sent') {
    return <Tag icon="time-outline" label={translate('friends.request.pending')} />;
  }
  if (relation?.status === 'received') {
    return (
      <Button
        isSmall
        icon="checkmark"
        label={translate('friends.request.accept')}
        accessibilityLabel={translate('friends.request.acceptLabel', { name })}
        isLoading={respond.isPending}
        onPress={() => respond.run('accept')}
      />
    );
  }
  return (
    <View style={styles.container}>
      <Button
        isSmall
        icon="person-add-outline"
        label={translate('friends.request.send')}
        accessibilityLabel={translate('friends.request.sendLabel', { name })}
        isLoading={enqueuing.isPending || queuedRequest !== undefined || relations.isLoading}
        isDisabled={relation?.status === 'declined'}
        onPress={() => enqueuing.mutate()}
      />
      {relation?.status === 'declined' && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {translate('friends.request.declinedUntil', { date: formatCityDate(relation.endsAt, 'd MMM') })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
