import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';

import { TimeoutError } from '../withTimeout';

// When the network is unreachable, Firestore Lite rejects with "unknown" and callables with "internal".
const CONNECTION_ERROR_CODES = [
  'unknown',
  'unavailable',
  'internal',
  'deadline-exceeded',
  'network-request-failed',
];

// No function answers "not-found": the SDK gives that code to the HTTP 404 of one that is not deployed yet.
const REFUSAL_CODES = ['permission-denied', 'failed-precondition', 'invalid-argument'];

const refusalDetailsSchema = z.object({ reason: z.string() });

/** Returns the code of a Firebase error without its "auth/" or "functions/" prefix. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code.replace(/^.*\//, '') : null;
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof TimeoutError || CONNECTION_ERROR_CODES.includes(getErrorCode(error) ?? '');
}

/** A refusal is a definitive answer: the same request would be rejected again. */
export function isRefusal(error: unknown): boolean {
  // Firebase's own quotas reject with the same code as a per-user limit, but without this reason.
  return REFUSAL_CODES.includes(getErrorCode(error) ?? '') || getRefusalReason(error) === 'rateLimited';
}

/** Returns the `reason` that a function passed to `createRefusal`. */
export function getRefusalReason(error: unknown): string | null {
  const details = error instanceof FunctionsError ? error.details : null;
  return refusalDetailsSchema.safeParse(details).data?.reason ?? null;
}
