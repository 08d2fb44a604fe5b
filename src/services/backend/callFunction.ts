import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { CallableContract } from '@domain/callables/contract';

import { withTimeout } from '../withTimeout';
import type { Backend } from './backend';

const DEFAULT_TIMEOUT_MS = 30_000;

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  backend: Backend,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Output>> {
  const call = httpsCallable(backend.functions, contract.name, { timeout: timeoutMs });
  // The SDK starts its own timeout only after renewing the ID token, which can hang too.
  const { data } = await withTimeout(call(input), timeoutMs);
  return contract.output.parse(data);
}
