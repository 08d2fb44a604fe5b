import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Dog } from '@domain/dogs/dog';

import { DogEditor } from '@/components/dogs/DogEditor';
import { MissingDogScreen } from '@/components/dogs/MissingDogScreen';
import { useMyDogs } from '@/hooks/dogs/useMyDogs';
import { translate } from '@/locales/translate';
import { useUser } from '@/stores/session';

export default function DogScreen(): ReactNode {
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  const user = useUser();
  const dogsQuery = useMyDogs();
  // The editor keeps the last version of the dog, so that the deletion does not unmount it.
  const [dog, setDog] = useState<Dog>();
  const storedDog = dogsQuery.data?.find(({ id }) => id === dogId);
  if (storedDog !== undefined && storedDog !== dog) {
    setDog(storedDog);
  }

  if (dog?.id !== dogId || dog.ownerId !== user?.id) {
    return <MissingDogScreen query={dogsQuery} message={translate('dogs.missingMessage')} />;
  }
  return <DogEditor key={dog.id} ownerId={dog.ownerId} dog={dog} />;
}
