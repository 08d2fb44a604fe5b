import { useEffect } from 'react';

import { announceNewItems } from '@/services/notifications/announceNewItems';

import { useServices } from '../app/useServices';
import { useRelations } from '../friends/useRelations';
import { useWalks } from '../walks/useWalks';
import { useIsNotificationEnabled } from './useIsNotificationEnabled';

/** Announces each friend request and each invitation to a walk once, when a refresh finds it. */
export function useFriendNotices(): void {
  const { push } = useServices();
  const isEnabled = useIsNotificationEnabled('friendNotices');
  const requests = useRelations().data?.receivedRequests;
  const walks = useWalks().data;

  useEffect(() => {
    if (requests !== undefined && isEnabled !== undefined) {
      const items = requests.map(({ userId, createdAt, displayName }) => ({
        key: `${userId}/${createdAt}`,
        senderName: displayName,
      }));
      announceNewItems(push, { kind: 'request', items, isEnabled });
    }
  }, [push, requests, isEnabled]);

  useEffect(() => {
    if (walks !== undefined && isEnabled !== undefined) {
      const items = walks
        .filter(({ status }) => status === 'unanswered')
        .map(({ id, participants: [host] }) => ({
          key: id,
          senderName: host?.displayName ?? '',
          url: `/walks/${id}`,
        }));
      announceNewItems(push, { kind: 'invitation', items, isEnabled });
    }
  }, [push, walks, isEnabled]);
}
