import type { ReactNode } from 'react';

import { countActiveFilters, NO_FILTERS } from '@domain/map/placeFilters';

import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { MapResults } from '@/hooks/map/useMapResults';
import { translate } from '@/locales/translate';
import { getErrorMessage } from '@/services/errorMessage';
import { updateFilters, useMapStore } from '@/stores/map';

/** Says why the map has no pins yet, or that it shows stored data. */
export function MapStatus({ places, status, error, refresh }: MapResults): ReactNode {
  const isOnline = useIsOnline();
  const hasFilters = useMapStore((state) => countActiveFilters(state.filters) > 0);

  if (status === 'error') {
    return (
      <Notice
        icon="refresh-outline"
        tone="orange"
        title={translate('map.status.errorTitle')}
        message={getErrorMessage(error)}
        actionLabel={translate('common.retry')}
        onPress={() => void refresh()}
      />
    );
  }
  if (status === 'loading') {
    return <Tag tone="inverse" icon="paw-outline" label={translate('map.status.loading')} />;
  }
  if (hasFilters && places.length === 0) {
    return (
      <Notice
        icon="options-outline"
        message={translate('map.status.noMatch')}
        actionLabel={translate('common.clear')}
        onPress={() => updateFilters(NO_FILTERS)}
      />
    );
  }
  return isOnline ? null : (
    <Tag tone="inverse" icon="cloud-offline-outline" label={translate('map.status.offline')} />
  );
}
