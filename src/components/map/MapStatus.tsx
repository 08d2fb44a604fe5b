import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { MapResults } from '@/hooks/map/useMapResults';
import { translate } from '@/locales/translate';
import { getErrorMessage } from '@/services/errorMessage';

/** Says why the map has no pins yet, or that it shows stored data. */
export function MapStatus({ status, error, refresh }: MapResults): ReactNode {
  const isOnline = useIsOnline();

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
  return isOnline ? null : (
    <Tag tone="inverse" icon="cloud-offline-outline" label={translate('map.status.offline')} />
  );
}
