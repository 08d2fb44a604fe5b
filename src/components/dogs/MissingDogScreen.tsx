import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { translate } from '@/locales/translate';

interface MissingDogScreenProps {
  query: { isFetching: boolean; error: unknown; refetch: () => unknown };
  message: string;
}

/** The fallback screen of a dog that `query` has not returned. */
export function MissingDogScreen({ query, message }: MissingDogScreenProps): ReactNode {
  function renderState(): ReactNode {
    if (query.isFetching) {
      return <Skeleton cardHeight={160} count={3} />;
    }
    if (query.error !== null) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return <NotFoundState title={translate('dogs.missingTitle')} message={message} />;
  }

  return <Screen>{renderState()}</Screen>;
}
