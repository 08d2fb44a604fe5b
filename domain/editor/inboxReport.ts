import { z } from 'zod';

import { dogSchema } from '../dogs/dog';
import { starsSchema } from '../ratings/rating';
import { documentIdSchema, instantSchema } from '../records/fields';
import { type ReportFields, reportFieldsSchema } from '../reports/report';

export const storedReportSchema = reportFieldsSchema.extend({
  /** Contains a subject's id, so it can be longer than `documentIdSchema` allows. */
  id: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,499}$/),
  createdAt: instantSchema,
});

const reportedDogSchema = dogSchema.pick({ id: true, name: true, breed: true, photoUrl: true });

const subjectSummarySchema = z.object({
  /** For a review, the name of the reviewed place. */
  name: z.string(),
  /** An address, a zone's rule or a review's comment. */
  detail: z.string(),
  /** True when the subject is already unpublished or hidden. */
  isHidden: z.boolean(),
  stars: starsSchema.nullable().default(null),
  reviewedPlaceId: documentIdSchema.nullable().default(null),
  /** For a dog, the display name of its owner. */
  ownerName: z.string().nullable().default(null),
  /** The reported dog, or the reported user's dogs that are not hidden yet. */
  dogs: z.array(reportedDogSchema).default([]),
});

export const inboxReportSchema = storedReportSchema.extend({
  /** Null when the subject has been deleted. */
  subject: subjectSummarySchema.nullable(),
});

export type StoredReport = z.infer<typeof storedReportSchema>;
export type ReportedDogSummary = z.infer<typeof reportedDogSchema>;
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

/** Like `getReportAction`, but null when the action has nothing left to change. */
export function getAvailableAction(report: InboxReport): ReportAction | null {
  const { subjectType, subject } = report;
  if (subject === null || subject.isHidden || (subjectType === 'user' && subject.dogs.length === 0)) {
    return null;
  }
  return getReportAction(report);
}
