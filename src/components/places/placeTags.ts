import { type DogPolicy, isVenue, type Place } from '@domain/places/place';

import type { TagProps } from '@/components/ui/Tag';
import { translate } from '@/locales/translate';

export function getVenueTags(policy: DogPolicy | null): TagProps[] {
  if (policy === null) {
    return [{ label: translate('places.unknownPolicy'), icon: 'help-circle-outline' }];
  }
  const tags: TagProps[] = [];
  if (policy.inside) {
    tags.push({ label: translate('places.policy.inside'), tone: 'green' });
  }
  if (policy.terraceOnly) {
    tags.push({ label: translate('places.policy.terraceOnly'), tone: 'orange' });
  }
  if (policy.waterBowl) {
    tags.push({ label: translate('places.tags.waterBowl'), tone: 'blue', icon: 'water-outline' });
  }
  if (policy.maxSize === 's' || policy.maxSize === 'm') {
    tags.push({ label: translate(`places.maxSizes.${policy.maxSize}`) });
  }
  return tags;
}

export function getAmenityTags({ isFenced, hasWaterPoint }: Place): TagProps[] {
  const tags: TagProps[] = [];
  if (isFenced !== null) {
    tags.push({ label: translate(isFenced ? 'places.tags.fenced' : 'places.tags.unfenced') });
  }
  if (hasWaterPoint === true) {
    tags.push({ label: translate('places.tags.waterPoint'), tone: 'blue', icon: 'water-outline' });
  }
  return tags;
}

function getAccessTag({ category, verifiedAt }: Place): TagProps {
  if (verifiedAt === null) {
    return { label: translate('places.unknownAccess'), icon: 'help-circle-outline' };
  }
  if (category === 'beach') {
    return { label: translate('places.tags.waterAccess'), tone: 'blue' };
  }
  return category === 'offleash'
    ? { label: translate('places.tags.offLeash'), tone: 'green' }
    : { label: translate('places.tags.onLeash') };
}

export function getPlaceTags(place: Place): TagProps[] {
  return isVenue(place) ? getVenueTags(place.policy) : [getAccessTag(place), ...getAmenityTags(place)];
}
