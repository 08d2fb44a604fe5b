import { useMutation } from '@tanstack/react-query';

import { cityConfig } from '@domain/cityConfig';
import { isWithinBounds } from '@domain/geo/coordinates';
import { NEIGHBOURHOOD_ZOOM, STREET_ZOOM } from '@domain/map/viewport';

import { translate } from '@/locales/translate';
import { canReadPosition, hasForegroundPermission } from '@/services/device/locationGateway';
import { clearAddress, requestCamera } from '@/stores/map';
import { setPosition, usePositionStore } from '@/stores/position';
import { showErrorToast, showToast } from '@/stores/toast';

import { useServices } from '../app/useServices';
import { useLocationAccess } from '../location/useLocationAccess';

/** Returns a function that centres the map on the user, asking for the permission if needed. */
export function useLocateUser(): () => void {
  const { location } = useServices();
  const { access, requestAccess } = useLocationAccess();

  async function locateUser(): Promise<void> {
    const hasPermission = hasForegroundPermission(access?.permission);
    const currentAccess = hasPermission ? await location.getAccess() : await requestAccess('whileUsing');
    if (currentAccess === undefined || !canReadPosition(currentAccess)) {
      showErrorToast(translate('map.locate.disabled'));
      return;
    }

    const position = usePositionStore.getState().position ?? (await location.getCurrentPosition());
    setPosition(position);
    clearAddress();
    if (isWithinBounds(position, cityConfig.bounds)) {
      requestCamera({ center: position, zoom: STREET_ZOOM });
    } else {
      requestCamera({ center: cityConfig.center, zoom: NEIGHBOURHOOD_ZOOM });
      showToast(translate('map.locate.farAway', { city: cityConfig.name }));
    }
  }

  return useMutation({
    mutationFn: locateUser,
    onError: () => showErrorToast(translate('map.locate.failed')),
  }).mutate;
}
