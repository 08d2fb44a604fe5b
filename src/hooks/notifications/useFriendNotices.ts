import { useEffect } from 'react';

import { announceNewItems } from '@/services/notifications/announceNewItems';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';
import { useRelations } from '../friends/useRelations';
import { useWalks } from '../walks/useWalks';
import { useIsNotificationEnabled } from './useIsNotificationEnabled';

/** Announces each friend request and each invitation to a walk once, when a refresh finds it. */
export function useFriendNotices(): void {
  const { push } = useServices();
  const userId = useUser()?.id;
  const isEnabled = useIsNotificationEnabled('friendNotices');
  const requests = useRelations().data?.receivedRequests;
  const walks = useWalks().data;

  useEffect(() => {
    if (userId !== undefined && requests !== undefined && isEnabled !== undefined) {
      const items = requests.map(({ userId: senderId, createdAt, displayName }) => ({
        key: `${senderId}/${createdAt}`,
        senderName: displayName,
      }));
      announceNewItems(push, { kind: 'request', items, isEnabled });
    }
  }, [push, userId, requests, isEnabled]);

  useEffect(() => {
    if (userId !== undefined && walks !== undefined && isEnabled !== undefined) {
      const items = walks
        .filter(({ status }) => status === 'unanswered')
        .map(({ id, participants: [host] }) => ({
          key: id,
          senderName: host?.displayName ?? '',
          url: `/walks/${id}`,
        }));
      announceNewItems(push, { kind: 'invitation', items, isEnabled });
    }
  }, [push, userId, walks, isEnabled]);
}
