import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import locationIllustration from '@assets/illustrations/state-location.webp';
import searchIllustration from '@assets/illustrations/state-search.webp';
import { getDistanceMeters } from '@domain/geo/coordinates';
import type { SearchResult } from '@domain/search/searchAddressContract';

import { CATEGORY_APPEARANCE } from '@/components/places/placeAppearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCityPosition } from '@/hooks/location/useCityPosition';
import { usePlaces } from '@/hooks/places/usePlaces';
import { useAddressSearch } from '@/hooks/search/useAddressSearch';
import { useRedZones } from '@/hooks/zones/useRedZones';
import { formatDistance } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

interface SearchResultsProps {
  text: string;
  onSelect: (result: SearchResult) => void;
}

export function SearchResults({ text, onSelect }: SearchResultsProps): ReactNode {
  const { status, results, retry } = useAddressSearch(text);
  const { records: places } = usePlaces();
  const position = useCityPosition();
  const { inForceIndex } = useRedZones();

  function getRowProps(result: SearchResult): Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'> {
    if (result.kind === 'place' && inForceIndex.findZonesAt(result).length > 0) {
      return { icon: 'ban-outline', tone: 'red', subtitle: translate('map.search.forbidden') };
    }
    const place = places.find(({ id }) => id === result.placeId);
    const kindLabel = translate(
      place ? `places.categories.${place.category}` : `map.search.kinds.${result.kind}`,
    );
    const distance = position && formatDistance(getDistanceMeters(position, result));
    const subtitle = [kindLabel, result.detail, distance].filter(Boolean).join(' · ');
    return place
      ? { ...CATEGORY_APPEARANCE[place.category], subtitle }
      : { icon: 'location-outline', subtitle };
  }

  if (status === 'idle') {
    return (
      <EmptyState
        illustration={locationIllustration}
        title={translate('map.search.idleTitle')}
        message={translate('map.search.idleMessage')}
      />
    );
  }
  if (status === 'loading') {
    return <Skeleton />;
  }
  return (
    <>
      {status === 'offline' && (
        <Notice icon="cloud-offline-outline" message={translate('map.search.offline')} />
      )}
      {status === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          message={translate('map.search.failed')}
          actionLabel={translate('common.retry')}
          onPress={retry}
        />
      )}
      {results.length === 0 && status !== 'failed' && (
        <EmptyState
          illustration={searchIllustration}
          title={translate('map.search.emptyTitle')}
          message={translate('map.search.emptyMessage')}
        />
      )}
      <View style={styles.rows}>
        {results.map((result) => (
          <ListRow
            key={result.placeId ?? `${result.label}:${result.lat}:${result.lon}`}
            {...getRowProps(result)}
            title={result.label}
            trailing={null}
            onPress={() => onSelect(result)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
