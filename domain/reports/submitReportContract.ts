import { z } from 'zod';

import { userIdSchema } from '../friends/friendship';
import { reportFieldsSchema } from './report';

export const submitReportContract = {
  name: 'submitReport',
  input: reportFieldsSchema
    // `reporterId` keeps a queued report from being filed under an account that signed in meanwhile.
    .extend({ reporterId: userIdSchema })
    .refine(({ reason, proposedPolicy }) => (reason === 'policyProposal') === (proposedPolicy !== null), {
      path: ['proposedPolicy'],
      message: 'proposedPolicy must be set when reason is "policyProposal", and null otherwise',
    }),
  output: z.object({}),
};
