import { HttpsError } from 'firebase-functions/https';

/**
 * Creates the error for a valid request that a business rule rejects.
 * The app selects its message by `reason`; `message` is for logs.
 */
export function createRefusal<Reason extends string>(reason: Reason, message: string): HttpsError {
  return new HttpsError('failed-precondition', message, { reason });
}
