import { useMutation } from '@tanstack/react-query';

import { translate } from '@/locales/translate';
import type { Backend } from '@/services/backend/backend';
import { getRefusalReason } from '@/services/backend/backendErrors';
import { invalidateUserQueries, type UserQuery } from '@/stores/networkQueries';
import { useUser } from '@/stores/session';
import { showErrorToast, showToast, showToastForError } from '@/stores/toast';

import { useServices } from '../app/useServices';

const OUT_OF_DATE_REASONS = ['requestUnavailable', 'userUnavailable', 'walkUnavailable'];

interface NetworkMutationOptions<Input> {
  send: (backend: Backend, input: Input) => Promise<unknown>;
  /** The mutation stays pending until these have been refetched. */
  affectedQueries: readonly UserQuery[];
  getSuccessMessage: (input: Input) => string;
  /** Runs before the refetch, which may unmount the caller. */
  onSuccess?: () => void;
}

export interface NetworkMutation<Input = void> {
  run: (input: Input) => void;
  isPending: boolean;
  pendingInput: Input | undefined;
}

/** Changes a friendship, a block or a walk on the server, and reports the outcome in a toast. */
export function useNetworkMutation<Input = void>({
  send,
  affectedQueries,
  getSuccessMessage,
  onSuccess,
}: NetworkMutationOptions<Input>): NetworkMutation<Input> {
  const { backend } = useServices();
  const userId = useUser()?.id;

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => send(backend, input),
    onSuccess: (_result, input) => {
      showToast(getSuccessMessage(input));
      onSuccess?.();
      return invalidateUserQueries(userId, affectedQueries);
    },
    onError: async (error) => {
      if (OUT_OF_DATE_REASONS.includes(getRefusalReason(error) ?? '')) {
        showErrorToast(translate('friends.outOfDate'));
        await invalidateUserQueries(userId, affectedQueries);
      } else {
        showToastForError(error);
        // The change is applied if only the response was lost.
        void invalidateUserQueries(userId, affectedQueries);
      }
    },
  });

  return { run: mutate, isPending, pendingInput: isPending ? variables : undefined };
}
