import { z } from 'zod';

import { emailInputSchema } from './credentials';
import { magicLinkTokenSchema } from './magicLink';

/** The SDK sends null for a call without an argument. */
const noInputSchema = z.object({}).nullish();

export type MagicLinkRefusal = 'invalidMagicLink';

export const requestMagicLinkContract = {
  name: 'requestMagicLink',
  input: emailInputSchema,
  output: z.object({}),
};

export const redeemMagicLinkContract = {
  name: 'redeemMagicLink',
  input: z.object({ token: magicLinkTokenSchema }),
  output: z.object({ customToken: z.string(), wasPasswordRevoked: z.boolean() }),
};

export const deleteAccountContract = {
  name: 'deleteAccount',
  input: noInputSchema,
  output: z.object({}),
};

export const resumeAccountDeletionContract = {
  name: 'resumeAccountDeletion',
  input: noInputSchema,
  output: z.object({ isDeleted: z.boolean() }),
};

export const exportAccountDataContract = {
  name: 'exportAccountData',
  input: noInputSchema,
  output: z.record(z.string(), z.unknown()),
};

export type MagicLinkRedemptionResult = z.output<typeof redeemMagicLinkContract.output>;
