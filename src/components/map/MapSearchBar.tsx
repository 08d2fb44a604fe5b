import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { countActiveFilters } from '@domain/map/placeFilters';

import { AccountButton } from '@/components/account/AccountButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { translate } from '@/locales/translate';
import { clearAddress, useMapStore } from '@/stores/map';
import { colors, radii, shadows, sizes, spacing } from '@/theme/theme';

import { FilterSheet } from './FilterSheet';

export function MapSearchBar({ placeCount }: { placeCount: number }): ReactNode {
  const isOverMap = useMapStore((state) => state.mode === 'map');
  const searchedAddress = useMapStore((state) => state.searchedAddress);
  const filterCount = useMapStore((state) => countActiveFilters(state.filters));
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const placeholder = translate(
    useIsShortScreen() ? 'map.search.shortPlaceholder' : 'map.search.placeholder',
  );

  return (
    <Row gap="xs" style={[styles.bar, isOverMap && styles.floatingBar]}>
      <Touchable style={styles.field} onPress={() => router.navigate('/search')}>
        <Icon name="search-outline" size={22} />
        <AppText
          variant="bodyLarge"
          color={searchedAddress === null ? colors.textSecondary : colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {searchedAddress?.label ?? placeholder}
        </AppText>
      </Touchable>
      {searchedAddress !== null && (
        <IconButton
          icon="close"
          label={translate('map.search.clearAddress')}
          variant="plain"
          onPress={clearAddress}
        />
      )}
      <IconButton
        icon="options-outline"
        label={
          filterCount > 0
            ? translate('map.filters.active', { count: filterCount })
            : translate('map.filters.title')
        }
        variant={filterCount > 0 ? 'primary' : 'plain'}
        onPress={() => setIsFilterSheetOpen(true)}
      />
      <AccountButton />
      {isFilterSheetOpen && (
        <FilterSheet placeCount={placeCount} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.screen,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  floatingBar: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
  },
  text: { flex: 1 },
});
