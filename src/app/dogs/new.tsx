import type { ReactNode } from 'react';

import { CreateDogPrompt } from '@/components/dogs/CreateDogPrompt';
import { DogEditor } from '@/components/dogs/DogEditor';
import { Screen } from '@/components/ui/Screen';
import { openSignIn } from '@/hooks/account/requireAccount';
import { useUser } from '@/stores/session';

export default function NewDogScreen(): ReactNode {
  const user = useUser();
  if (user === null) {
    return (
      <Screen>
        <CreateDogPrompt onPress={openSignIn} />
      </Screen>
    );
  }
  return <DogEditor key={user.id} ownerId={user.id} />;
}
