import type { ReactNode } from 'react';

import { MAP_LAYERS, type MapLayer } from '@domain/map/placeFilters';

import { CATEGORY_APPEARANCE } from '@/components/places/placeAppearance';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { IconName } from '@/components/ui/Icon';
import { translate } from '@/locales/translate';
import { toggleLayer, useMapStore } from '@/stores/map';
import { type Tone, tones } from '@/theme/theme';

const LAYER_APPEARANCE: Record<MapLayer, { icon: IconName; tone: Tone }> = {
  parks: CATEGORY_APPEARANCE.park,
  beaches: CATEGORY_APPEARANCE.beach,
  venues: CATEGORY_APPEARANCE.restaurant,
  redZones: { icon: 'ban-outline', tone: 'red' },
};

export function LayerChips(): ReactNode {
  const layers = useMapStore((state) => state.layers);
  return (
    <ChipRow>
      {MAP_LAYERS.map((layer) => (
        <Chip
          key={layer}
          label={translate(`map.layers.${layer}`)}
          icon={LAYER_APPEARANCE[layer].icon}
          color={tones[LAYER_APPEARANCE[layer].tone].strong}
          isSelected={layers.includes(layer)}
          onPress={() => toggleLayer(layer)}
        />
      ))}
    </ChipRow>
  );
}
