import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import searchIllustration from '@assets/illustrations/state-search.webp';
import { cityConfig } from '@domain/cityConfig';
import { type NearbyResult, sortByDistance } from '@domain/map/nearbyResults';

import { BeachNotice } from '@/components/info/BeachNotice';
import { PlaceRow } from '@/components/places/PlaceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { ZoneRow } from '@/components/zones/ZoneRow';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { useCityPosition } from '@/hooks/location/useCityPosition';
import type { MapResults } from '@/hooks/map/useMapResults';
import type { DatedZone } from '@/hooks/zones/useRedZones';
import { formatDistance, formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { resetLayersAndFilters, useMapStore } from '@/stores/map';
import { sizes, spacing } from '@/theme/theme';

function renderResult({ item }: { item: NearbyResult<DatedZone> }): ReactElement {
  const distance = formatDistance(item.distanceMeters);
  return item.type === 'place' ? (
    <PlaceRow place={item.record} distance={distance} />
  ) : (
    <ZoneRow zone={item.record} distance={distance} />
  );
}

function formatResultCount({ places, zones }: MapResults): string {
  const count = places.length || zones.length;
  return translate(places.length > 0 ? 'map.list.count' : 'map.list.zoneCount', {
    count,
    total: formatInteger(count),
  });
}

function EmptyList({ status, error, refresh }: MapResults): ReactNode {
  if (status === 'loading') {
    return <Skeleton count={6} />;
  }
  if (status === 'error') {
    return <ErrorState error={error} onRetry={refresh} />;
  }
  return (
    <EmptyState
      illustration={searchIllustration}
      title={translate('map.list.emptyTitle')}
      message={translate('map.list.emptyMessage')}
      action={{ label: translate('map.list.reset'), onPress: resetLayersAndFilters }}
    />
  );
}

export function NearbyList({ results }: { results: MapResults }): ReactNode {
  const { places, zones, status, refresh } = results;
  const position = useCityPosition();
  const searchedAddress = useMapStore((state) => state.searchedAddress);
  const hasBeaches = useMapStore((state) => state.layers.includes('beaches'));
  const selectionKey = useMapStore((state) =>
    JSON.stringify([state.layers, state.filters, state.searchedAddress]),
  );
  const pullToRefreshProps = usePullToRefresh(refresh);
  const paddingBottom = useTabBarInset() + sizes.touchTarget + spacing.lg;

  const origin = searchedAddress ?? position ?? cityConfig.center;
  const rows = useMemo(
    () => (status === 'ready' ? sortByDistance(places, zones, origin) : []),
    [status, places, zones, origin],
  );
  const defaultTitle = translate(position === null ? 'map.list.aroundCenter' : 'map.list.aroundYou');

  return (
    <FlashList
      // A new selection starts again from the nearest result.
      key={selectionKey}
      {...pullToRefreshProps}
      data={rows}
      keyExtractor={({ type, record }) => `${type}:${record.id}`}
      getItemType={({ type }) => type}
      renderItem={renderResult}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListEmptyComponent={<EmptyList {...results} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {rows.length > 0 && (
            <SectionTitle
              isLarge
              title={searchedAddress?.label ?? defaultTitle}
              detail={formatResultCount(results)}
            />
          )}
          {hasBeaches && <BeachNotice />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  header: { gap: spacing.sm },
});
