import { type ReactNode, useMemo, useState } from 'react';

import { cityConfig } from '@domain/cityConfig';
import type { Place } from '@domain/places/place';
import { findWalkPlaces } from '@domain/walks/walkPlace';

import { CATEGORY_APPEARANCE } from '@/components/places/placeAppearance';
import { AppText } from '@/components/ui/AppText';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCityPosition } from '@/hooks/location/useCityPosition';
import { usePlaces } from '@/hooks/places/usePlaces';
import { useRedZones } from '@/hooks/zones/useRedZones';
import { formatDistance } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

const MAX_RESULT_COUNT = 12;

interface PlacePickerSheetProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

function describePlace({ category, verifiedAt }: Place): string {
  const label = translate(`places.categories.${category}`);
  return verifiedAt === null ? `${label} · ${translate('places.unknownAccess')}` : label;
}

/** Lists the nearest parks and beaches that are outside the red zones in force. */
export function PlacePickerSheet({ onSelect, onClose }: PlacePickerSheetProps): ReactNode {
  const { records, status, error, refresh } = usePlaces();
  const { inForceIndex } = useRedZones();
  const position = useCityPosition();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () =>
      findWalkPlaces(records, inForceIndex, query, position ?? cityConfig.center).slice(0, MAX_RESULT_COUNT),
    [records, inForceIndex, query, position],
  );

  return (
    <Sheet title={translate('walks.form.place')} onClose={onClose}>
      <SearchField placeholder={translate('walks.form.placeSearch')} value={query} onChangeText={setQuery} />
      {status === 'loading' && <Skeleton />}
      {status === 'error' && <ErrorState error={error} onRetry={refresh} />}
      {status === 'ready' && results.length === 0 && (
        <AppText color={colors.textSecondary} isCentered>
          {translate('walks.form.noPlaces')}
        </AppText>
      )}
      {results.length > 0 && (
        <ListGroup>
          {results.map(({ place, distanceMeters }) => (
            <ListRow
              key={place.id}
              {...CATEGORY_APPEARANCE[place.category]}
              title={place.name}
              subtitle={describePlace(place)}
              value={position === null ? undefined : formatDistance(distanceMeters)}
              trailing={null}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
