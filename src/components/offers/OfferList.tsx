import { type ReactNode, useState } from 'react';

import offersIllustration from '@assets/illustrations/state-offers.webp';
import { listCurrentPromotions } from '@domain/promotions/currentPromotions';
import { PROMOTION_CATEGORIES, type PromotionCategory } from '@domain/promotions/promotion';

import { FilterChips } from '@/components/app/FilterChips';
import { TabList } from '@/components/app/TabList';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePeriodClock } from '@/hooks/app/usePeriodClock';
import { usePromotions } from '@/hooks/offers/usePromotions';
import { translate } from '@/locales/translate';

import { OfferCard } from './OfferCard';

export function OfferList(): ReactNode {
  const content = usePromotions();
  const now = usePeriodClock(content.records);
  const [category, setCategory] = useState<PromotionCategory | null>(null);
  const promotions = listCurrentPromotions(content.records, now).filter(
    (promotion) => category === null || promotion.category === category,
  );

  return (
    <>
      <FilterChips
        allLabel={translate('offers.all')}
        values={PROMOTION_CATEGORIES}
        getLabel={(value) => translate(`offers.categories.${value}`)}
        selectedValue={category}
        onSelect={setCategory}
      />
      <TabList
        key={category}
        content={content}
        data={promotions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OfferCard promotion={item} now={now} />}
        emptyState={
          <EmptyState
            illustration={offersIllustration}
            title={translate('offers.emptyTitle')}
            message={translate(category === null ? 'offers.emptyMessage' : 'offers.emptyCategoryMessage')}
            action={
              category === null
                ? {
                    label: translate('offers.refresh'),
                    variant: 'secondary',
                    onPress: () => void content.refresh(),
                  }
                : { label: translate('offers.seeAll'), onPress: () => setCategory(null) }
            }
          />
        }
      />
    </>
  );
}
