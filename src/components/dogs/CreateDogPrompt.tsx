import type { ReactNode } from 'react';

import dogsIllustration from '@assets/illustrations/state-dogs.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { translate } from '@/locales/translate';

export function CreateDogPrompt({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <EmptyState
      illustration={dogsIllustration}
      title={translate('matches.noDog.title')}
      message={translate('matches.noDog.message')}
      action={{ label: translate('matches.noDog.action'), icon: 'add', onPress }}
    />
  );
}
