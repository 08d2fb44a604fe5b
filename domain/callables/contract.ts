import type { z } from 'zod';

/** The name and payload schemas of a callable function, shared by its server and its clients. */
export interface CallableContract<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  input: Input;
  output: Output;
}
