import { isDeepStrictEqual } from 'node:util';

import { onDocumentUpdated } from 'firebase-functions/firestore';

import { cityConfig } from '../../../domain/cityConfig';
import { updateMatchIndex } from './matchIndex';
import { getOwnerPosition } from './ownerPosition';

/** A profile is created before its dogs, and account deletion updates the index itself. */
export const indexOwnerPosition = onDocumentUpdated(
  { document: 'users/{userId}', region: cityConfig.functionsRegion, retry: true },
  async ({ data, params }) => {
    if (!isDeepStrictEqual(getOwnerPosition(data?.before), getOwnerPosition(data?.after))) {
      await updateMatchIndex(params.userId);
    }
  },
);
