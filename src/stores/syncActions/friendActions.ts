import { z } from 'zod';

import { userIdSchema } from '@domain/friends/friendship';
import type { Relations } from '@domain/friends/relations';
import { instantSchema } from '@domain/records/fields';

import { translate } from '@/locales/translate';
import { isRefusal } from '@/services/backend/backendErrors';
import { sendFriendRequest } from '@/services/friends/friendRequests';
import { queryClient } from '@/services/queryClient';
import { refetchQuery } from '@/services/sync/refetchQuery';

import { getNetworkQuery, getRelationsQuery, invalidateUserQueries } from '../networkQueries';
import type { SyncActionDefinition } from './definition';

const payloadSchema = z.object({
  toUserId: userIdSchema,
  displayName: z.string(),
  requestedAt: instantSchema,
});

export const requestFriendAction: SyncActionDefinition<z.infer<typeof payloadSchema>> = {
  schema: payloadSchema,
  getLabel: ({ displayName }) => translate('friends.request.actionLabel', { name: displayName }),

  async send(backend, userId, request) {
    try {
      await sendFriendRequest(backend, userId, request);
    } catch (error) {
      // A refusal means that the cached network is out of date, for example after a decline.
      if (isRefusal(error)) {
        await invalidateUserQueries(userId, ['network']);
      }
      throw error;
    }
  },

  async refresh(backend, userId, { toUserId }) {
    const relationsQuery = getRelationsQuery(backend, userId);
    await Promise.all([
      refetchQuery(relationsQuery),
      queryClient.invalidateQueries({ queryKey: getNetworkQuery(backend, userId).queryKey }),
    ]);
    if (queryClient.getQueryData<Relations>(relationsQuery.queryKey)?.friendIds.includes(toUserId)) {
      void invalidateUserQueries(userId, ['matches']);
    }
  },
};
