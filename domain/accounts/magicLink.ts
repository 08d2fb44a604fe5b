import { z } from 'zod';

export const MAGIC_LINK_LIFETIME_MINUTES = 15;

/** 32 random bytes in hexadecimal. */
export const magicLinkTokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** Extracts the token from pasted text that contains a magic link. */
export const pastedMagicLinkSchema = z
  .string()
  .transform((text) => /[?&]token=(\w+)/.exec(text)?.[1])
  .pipe(magicLinkTokenSchema);
