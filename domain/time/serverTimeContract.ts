import { z } from 'zod';

export const getServerTimeContract = {
  name: 'getServerTime',
  input: z.object({}).nullish(),
  output: z.object({ now: z.number() }),
};
