import attractionCover from '@assets/illustrations/cover-attraction.webp';
import attractionCover2 from '@assets/illustrations/cover-attraction-2.webp';
import seminarCover from '@assets/illustrations/cover-seminar.webp';
import seminarCover2 from '@assets/illustrations/cover-seminar-2.webp';
import socialCover from '@assets/illustrations/cover-social.webp';
import socialCover2 from '@assets/illustrations/cover-social-2.webp';
import type { CityEvent, EventType } from '@domain/events/event';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/theme';

export const EVENT_APPEARANCE: Record<EventType, { icon: IconName; tone: Tone }> = {
  social: { icon: 'paw-outline', tone: 'green' },
  seminar: { icon: 'mic-outline', tone: 'purple' },
  attraction: { icon: 'sparkles-outline', tone: 'blue' },
};

const EVENT_COVERS: Record<EventType, [number, number]> = {
  social: [socialCover, socialCover2],
  seminar: [seminarCover, seminarCover2],
  attraction: [attractionCover, attractionCover2],
};

/** Alternates between two covers by the length of the title, so that a card and its detail agree. */
export function getEventCover({ type, title }: CityEvent): number {
  const [evenCover, oddCover] = EVENT_COVERS[type];
  return title.length % 2 === 0 ? evenCover : oddCover;
}
