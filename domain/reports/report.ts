import { z } from 'zod';

import { dogPolicySchema } from '../places/place';
import { documentIdSchema } from '../records/fields';

export const MAX_REPORT_MESSAGE_LENGTH = 500;

const REASONS_BY_SUBJECT_TYPE = {
  place: ['wrongInformation', 'wrongPosition', 'closed', 'other'],
  zone: ['wrongBoundary', 'wrongRule', 'other'],
  review: ['offensive', 'spam', 'other'],
  dog: ['offensive', 'fakeProfile', 'spam', 'other'],
  user: ['offensive', 'fakeProfile', 'spam', 'other'],
} as const;

export const VENUE_REASONS = ['policyProposal', 'dogsRefused'] as const;

/** The fields that the reporter chooses. */
export const reportFieldsSchema = z.object({
  subjectType: z.enum(['place', 'zone', 'review', 'dog', 'user']),
  subjectId: documentIdSchema,
  reason: z.enum([...VENUE_REASONS, ...Object.values(REASONS_BY_SUBJECT_TYPE).flat()]),
  message: z.string().trim().max(MAX_REPORT_MESSAGE_LENGTH),
  /** Null unless `reason` is "policyProposal". */
  proposedPolicy: dogPolicySchema.nullable(),
});

export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type ReportReason = ReportFields['reason'];
export type ReportSubjectType = ReportFields['subjectType'];

export function getReportReasons(subjectType: ReportSubjectType, isVenue: boolean): ReportReason[] {
  return [...(isVenue ? VENUE_REASONS : []), ...REASONS_BY_SUBJECT_TYPE[subjectType]];
}

/** These reasons give an editor nothing to act on without a message. */
export function isMessageRequired(reason: ReportReason | null): boolean {
  return reason === 'other' || reason === 'wrongInformation' || reason === 'wrongRule';
}

export function getReportId(reporterId: string, { subjectType, subjectId, reason }: ReportFields): string {
  return [reporterId, subjectType, subjectId, reason].join('_');
}
