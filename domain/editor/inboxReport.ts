import { z } from 'zod';

import { photoPathSchema } from '../photos/photoPath';
import { starsSchema } from '../ratings/rating';
import { documentIdSchema, instantSchema } from '../records/fields';
import { type ReportFields, reportFieldsSchema } from '../reports/report';

export const storedReportSchema = reportFieldsSchema.extend({
  /** Contains a subject's id, so it can be longer than `documentIdSchema` allows. */
  id: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,499}$/),
  createdAt: instantSchema,
});

const subjectSummarySchema = z.object({
  /** For a review, the name of the reviewed place. */
  name: z.string(),
  /** An address, a zone's rule, a review's comment, a breed or a user's dogs. */
  detail: z.string(),
  /** True when the subject is already unpublished or hidden. */
  isHidden: z.boolean(),
  stars: starsSchema.nullable().default(null),
  reviewedPlaceId: documentIdSchema.nullable().default(null),
  /** The photo of a dog, or those of a user's dogs. */
  photoPaths: z.array(photoPathSchema).default([]),
});

export const inboxReportSchema = storedReportSchema.extend({
  /** Null when the subject has been deleted. */
  subject: subjectSummarySchema.nullable(),
});

export type StoredReport = z.infer<typeof storedReportSchema>;
export type SubjectSummary = z.input<typeof subjectSummarySchema>;
export type InboxReport = z.infer<typeof inboxReportSchema>;
export type ReportAction = 'applyPolicy' | 'unpublishPlace' | 'hideReview' | 'hideDog' | 'hideUserDogs';

/** Returns the one change that settles `report`, or null when the subject has to be edited by hand. */
export function getReportAction({ subjectType, reason }: ReportFields): ReportAction | null {
  switch (subjectType) {
    case 'place':
      if (reason === 'policyProposal') {
        return 'applyPolicy';
      }
      return reason === 'dogsRefused' || reason === 'closed' ? 'unpublishPlace' : null;
    case 'zone':
      return null;
    case 'review':
      return 'hideReview';
    case 'dog':
      return 'hideDog';
    case 'user':
      return 'hideUserDogs';
  }
}
