import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { useRedZones } from '@/hooks/zones/useRedZones';
import { translate } from '@/locales/translate';
import { showZone } from '@/stores/map';

/** The target of an alert. It selects the zone on the map, then closes. */
export default function ZoneScreen(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  const navigation = useNavigation();
  const zones = useRedZones();
  const zone = zones.records.find(({ id }) => id === zoneId);

  useEffect(() => {
    if (zone !== undefined) {
      showZone(zone);
      // A form with unsaved changes blocks `dismissTo`, and can ask for confirmation only once it is visible.
      const hasScreenAboveTabs = (navigation.getState()?.index ?? 0) > 1;
      if (hasScreenAboveTabs) {
        router.back();
      }
      router.dismissTo('/');
    }
  }, [navigation, zone]);

  return zone === undefined ? (
    <MissingRecordScreen
      content={zones}
      title={translate('zones.missingTitle')}
      message={translate('zones.missingMessage')}
    />
  ) : null;
}
