import type { z } from 'zod';

import { translate } from '@/locales/translate';

function getIssueMessage(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_type' || issue.code === 'invalid_value' || issue.input === '') {
    return translate('common.validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return translate('common.validation.tooShort', { minimum: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return translate('common.validation.tooLong', { maximum: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return translate('common.validation.email');
  }
  if (issue.code === 'invalid_format' && issue.format === 'url') {
    return translate('common.validation.url');
  }
  return translate('common.validation.invalid');
}

/**
 * Returns Formik's errors for `values`: the first issue of each top-level field, in the user's words.
 * An entry of `messages` replaces the generic message of that field.
 */
export function getFormErrors(
  schema: z.ZodType,
  values: unknown,
  messages: Record<string, string> = {},
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values, { reportInput: true }).error?.issues ?? []) {
    const field = String(issue.path[0]);
    errors[field] ??= messages[field] ?? getIssueMessage(issue);
  }
  return errors;
}
