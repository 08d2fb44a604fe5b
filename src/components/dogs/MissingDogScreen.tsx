import type { ReactNode } from 'react';

import notFoundIllustration from '@assets/illustrations/state-not-found.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { goBack } from '@/hooks/app/goBack';
import { translate } from '@/locales/translate';

interface MissingDogScreenProps {
  query: { isLoading: boolean; error: unknown; refetch: () => unknown };
  message: string;
}

/** Stands in for the screen of a dog that `query` has not returned. */
export function MissingDogScreen({ query, message }: MissingDogScreenProps): ReactNode {
  function renderState(): ReactNode {
    if (query.isLoading) {
      return <Skeleton cardHeight={160} count={3} />;
    }
    if (query.error !== null) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return (
      <EmptyState
        illustration={notFoundIllustration}
        title={translate('dogs.missingTitle')}
        message={message}
        action={{ label: translate('common.back'), variant: 'secondary', onPress: goBack }}
      />
    );
  }

  return <Screen>{renderState()}</Screen>;
}
