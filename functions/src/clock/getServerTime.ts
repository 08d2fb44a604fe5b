import { getServerTimeContract } from '../../../domain/time/serverTimeContract';
import { allowAnyone, defineCallable } from '../runtime/defineCallable';

export const getServerTime = defineCallable({
  contract: getServerTimeContract,
  authorize: allowAnyone,
  handle: () => ({ now: Date.now() }),
});
