import type { ArticleSection } from '@domain/articles/infoArticle';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/theme';

export const SECTION_APPEARANCE: Record<ArticleSection, { icon: IconName; tone: Tone }> = {
  emergency: { icon: 'alarm-light-outline', tone: 'red' },
  laws: { icon: 'scale-balance', tone: 'purple' },
  travel: { icon: 'train-outline', tone: 'blue' },
  import: { icon: 'passport', tone: 'orange' },
};
