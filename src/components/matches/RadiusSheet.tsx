import { type ReactNode, useState } from 'react';

import type { Dog } from '@domain/dogs/dog';

import { RadiusSlider } from '@/components/dogs/RadiusSlider';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDogMutations } from '@/hooks/dogs/useDogMutations';
import { translate } from '@/locales/translate';

export function RadiusSheet({ dog, onClose }: { dog: Dog; onClose: () => void }): ReactNode {
  const { update } = useDogMutations(dog.ownerId);
  const [radiusKm, setRadiusKm] = useState(dog.radiusKm);

  return (
    <Sheet
      title={translate('matches.radiusTitle')}
      subtitle={translate('matches.radiusHint')}
      canSwipeToClose={false}
      onClose={onClose}
    >
      <RadiusSlider radiusKm={radiusKm} onChange={setRadiusKm} />
      <Button
        label={translate('common.save')}
        isLoading={update.isPending}
        onPress={() => update.mutate({ dogId: dog.id, changes: { radiusKm } }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
