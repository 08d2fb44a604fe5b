import barCover from '@assets/illustrations/cover-bar.webp';
import barCover2 from '@assets/illustrations/cover-bar-2.webp';
import beachCover from '@assets/illustrations/cover-beach.webp';
import offleashCover from '@assets/illustrations/cover-offleash.webp';
import parkCover from '@assets/illustrations/cover-park.webp';
import parkCover2 from '@assets/illustrations/cover-park-2.webp';
import restaurantCover from '@assets/illustrations/cover-restaurant.webp';
import restaurantCover2 from '@assets/illustrations/cover-restaurant-2.webp';
import type { Place, PlaceCategory } from '@domain/places/place';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/theme';

export const CATEGORY_APPEARANCE: Record<PlaceCategory, { icon: IconName; tone: Tone }> = {
  park: { icon: 'pine-tree-variant-outline', tone: 'green' },
  offleash: { icon: 'paw-outline', tone: 'green' },
  beach: { icon: 'waves', tone: 'blue' },
  restaurant: { icon: 'restaurant-outline', tone: 'orange' },
  bar: { icon: 'wine-outline', tone: 'purple' },
};

const CATEGORY_COVERS: Record<PlaceCategory, [number, number]> = {
  park: [parkCover, parkCover2],
  offleash: [offleashCover, parkCover],
  beach: [beachCover, beachCover],
  restaurant: [restaurantCover, restaurantCover2],
  bar: [barCover, barCover2],
};

/** Alternates between two covers by the length of the name, which is stable for a place. */
export function getPlaceCover({ category, name }: Pick<Place, 'category' | 'name'>): number {
  const [evenCover, oddCover] = CATEGORY_COVERS[category];
  return name.length % 2 === 0 ? evenCover : oddCover;
}
