import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { CallableContract } from '@domain/callables/contract';

import type { Backend } from './backend';

const DEFAULT_TIMEOUT_MS = 30_000;

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  backend: Backend,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Output>> {
  const { data } = await httpsCallable(backend.functions, contract.name, { timeout: timeoutMs })(input);
  return contract.output.parse(data);
}
