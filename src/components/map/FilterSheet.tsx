import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DOG_SIZES } from '@domain/dogs/dogSize';
import { NO_FILTERS } from '@domain/map/placeFilters';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { updateFilters, useMapStore } from '@/stores/map';

export function FilterSheet({ placeCount, onClose }: { placeCount: number; onClose: () => void }): ReactNode {
  const filters = useMapStore((state) => state.filters);
  const sizeOptions = [
    { value: null, label: translate('map.filters.anySize') },
    ...DOG_SIZES.map((size) => ({ value: size, label: translate(`common.dogSizes.${size}`) })),
  ];

  return (
    <Sheet title={translate('map.filters.title')} onClose={onClose}>
      <SectionTitle title={translate('map.layers.venues')} />
      <ListGroup>
        <SwitchRow
          icon="door-open"
          tone="orange"
          title={translate('map.filters.inside')}
          isOn={filters.requiresInside}
          onChange={(requiresInside) => updateFilters({ requiresInside })}
        />
        <SwitchRow
          icon="water-outline"
          tone="blue"
          title={translate('places.policy.waterBowl')}
          isOn={filters.requiresWaterBowl}
          onChange={(requiresWaterBowl) => updateFilters({ requiresWaterBowl })}
        />
      </ListGroup>
      <SectionTitle title={translate('map.filters.dogSize')} />
      <SegmentedControl
        label={translate('map.filters.dogSize')}
        options={sizeOptions}
        value={filters.dogSize}
        onChange={(dogSize) => updateFilters({ dogSize })}
      />
      <SectionTitle title={translate('map.layers.parks')} />
      <ListGroup>
        <SwitchRow
          icon="fence"
          tone="green"
          title={translate('map.filters.fenced')}
          isOn={filters.requiresFence}
          onChange={(requiresFence) => updateFilters({ requiresFence })}
        />
      </ListGroup>
      <Row gap="md" isWrapping>
        <Button
          label={translate('common.clear')}
          variant="secondary"
          onPress={() => updateFilters(NO_FILTERS)}
        />
        <Button
          label={translate('map.filters.show', { count: placeCount, total: formatInteger(placeCount) })}
          style={styles.submit}
          onPress={onClose}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  submit: { flexGrow: 1 },
});
