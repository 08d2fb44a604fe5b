import { z } from 'zod';

/** Excludes slashes, dots and the `__name__` form that Firestore reserves, so an id is never a path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,255}$/);

/** An instant in milliseconds since the Unix epoch. Firestore stores it as a Timestamp. */
export const instantSchema = z
  .number()
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

export const webUrlSchema = z.url({ protocol: /^https?$/ }).max(500);

export const phoneSchema = z.string().regex(/^\+?[0-9][0-9 ]{1,18}[0-9]$/);

/** The server sets these fields on every content record. */
export const contentMetadataSchema = z.object({
  id: documentIdSchema,
  active: z.boolean(),
  updatedAt: instantSchema,
  editVersion: z.number().int().min(0),
});

export type ContentMetadata = z.infer<typeof contentMetadataSchema>;
