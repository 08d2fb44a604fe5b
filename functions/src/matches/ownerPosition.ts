import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { type Coordinates, coordinatesSchema } from '../../../domain/geo/coordinates';
import { toApproxLocation } from '../../../domain/matches/approxLocation';

/** Returns the position in a `users` document, snapped again because the client is not trusted to. */
export function getOwnerPosition(profile: DocumentSnapshot | undefined): Coordinates | null {
  const position = coordinatesSchema.safeParse(profile?.get('approxLocation')).data;
  return position === undefined ? null : toApproxLocation(position);
}
