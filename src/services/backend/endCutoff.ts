import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase/firestore/lite';

import { getServerNow } from '../serverClock';

/** A query at launch can precede the measurement of the clock offset, on a phone whose clock is ahead. */
const CLOCK_MARGIN_MS = 2 * millisecondsInDay;

/** Returns the `endsAt` up to which a query can safely omit records as ended. */
export function getEndCutoff(): Timestamp {
  return Timestamp.fromMillis(getServerNow() - CLOCK_MARGIN_MS);
}
