import { useWalks } from '../walks/useWalks';
import { useRelations } from './useRelations';

/** Counts the received requests and the unanswered walks. Undefined, which shows no badge, when there are none. */
export function useFriendsBadge(): number | undefined {
  const requestCount = useRelations().data?.receivedRequests.length ?? 0;
  const walkCount = useWalks().data?.filter(({ status }) => status === 'unanswered').length ?? 0;
  return requestCount + walkCount || undefined;
}
