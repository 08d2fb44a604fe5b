import type { PromotionCategory } from '@domain/promotions/promotion';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/theme';

export const OFFER_APPEARANCE: Record<PromotionCategory, { icon: IconName; tone: Tone }> = {
  grooming: { icon: 'cut-outline', tone: 'purple' },
  food: { icon: 'bone', tone: 'orange' },
  health: { icon: 'stethoscope', tone: 'blue' },
  training: { icon: 'school-outline', tone: 'green' },
  accessories: { icon: 'bag-handle-outline', tone: 'orange' },
  care: { icon: 'home-outline', tone: 'green' },
};
