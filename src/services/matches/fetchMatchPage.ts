import type { Dog } from '@domain/dogs/dog';
import { toApproxLocation } from '@domain/matches/approxLocation';
import { computeMatchesContract, type MatchPage } from '@domain/matches/matchContracts';

import type { AppServices } from '../appServices';
import { callFunction } from '../backend/callFunction';
import { canReadPosition } from '../device/locationGateway';
import { saveApproxLocation } from './approxLocation';

/** When the phone has no position, the one stored earlier stays in use. */
async function updateApproxLocation({ backend, location }: AppServices, userId: string): Promise<void> {
  if (!canReadPosition(await location.getAccess())) {
    return;
  }
  const position = await location.getCurrentPosition().catch(() => null);
  if (position !== null) {
    await saveApproxLocation(backend, userId, toApproxLocation(position));
  }
}

/** Fetching a first page is the only moment at which the app stores a position. */
export async function fetchMatchPage(
  services: AppServices,
  dog: Dog,
  cursor: string | null,
): Promise<MatchPage> {
  if (cursor === null) {
    await updateApproxLocation(services, dog.ownerId);
  }
  return callFunction(services.backend, computeMatchesContract, { dogId: dog.id, cursor });
}
