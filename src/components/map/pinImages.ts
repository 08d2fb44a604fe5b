import address from '@assets/pins/address.png';
import bar from '@assets/pins/bar.png';
import beach from '@assets/pins/beach.png';
import offleash from '@assets/pins/offleash.png';
import park from '@assets/pins/park.png';
import restaurant from '@assets/pins/restaurant.png';
import vertex from '@assets/pins/vertex.png';
import type { PinMarker } from '@domain/map/mapFeatures';

export const PIN_IMAGES: Record<PinMarker['image'], number> = {
  address,
  bar,
  beach,
  offleash,
  park,
  restaurant,
  vertex,
};
