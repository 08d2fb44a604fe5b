import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import type { CallableContract } from '../../../domain/callables/contract';
import { cityConfig } from '../../../domain/cityConfig';

interface CallableDefinition<Input extends z.ZodType, Output extends z.ZodType, Caller> {
  contract: CallableContract<Input, Output>;
  /** Rejects a caller who may not use the function. Its result is the handler's second argument. */
  authorize: (request: CallableRequest<unknown>) => Promise<Caller>;
  options?: CallableOptions;
  handle: (input: z.output<Input>, caller: Caller) => z.input<Output> | Promise<z.input<Output>>;
}

export function allowAnyone(): Promise<void> {
  return Promise.resolve();
}

export function defineCallable<Input extends z.ZodType, Output extends z.ZodType, Caller>({
  contract,
  authorize,
  options,
  handle,
}: CallableDefinition<Input, Output, Caller>): CallableFunction<unknown, unknown> {
  return onCall<unknown>({ region: cityConfig.functionsRegion, ...options }, async (request) => {
    const caller = await authorize(request);
    const input = contract.input.safeParse(request.data);
    if (!input.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(input.error));
    }
    // Parsing strips every field that the contract does not declare, so none can leak.
    return contract.output.parse(await handle(input.data, caller));
  });
}
