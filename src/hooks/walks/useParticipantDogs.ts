import type { PublicDog } from '@domain/dogs/dog';

import { useUser } from '@/stores/session';

import { useMyDogs } from '../dogs/useMyDogs';
import { useNetwork } from '../friends/useNetwork';

type ParticipantDog = Pick<PublicDog, 'name' | 'breed' | 'photoUrl'>;

/** Returns a lookup of dogs by owner. A participant who is not the user's friend has none to show. */
export function useParticipantDogs(): (userId: string) => readonly ParticipantDog[] {
  const ownId = useUser()?.id;
  const ownDogs = useMyDogs().data;
  const friends = useNetwork().data?.friends;
  return (userId) =>
    (userId === ownId ? ownDogs : friends?.find((friend) => friend.userId === userId)?.dogs) ?? [];
}
