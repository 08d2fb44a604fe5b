import { z } from 'zod';

/** In ascending order. */
export const DOG_SIZES = ['s', 'm', 'l'] as const;

export const dogSizeSchema = z.enum(DOG_SIZES);

export type DogSize = z.infer<typeof dogSizeSchema>;
