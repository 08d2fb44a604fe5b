import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { OfferDetail } from '@/components/offers/OfferDetail';
import { usePromotion } from '@/hooks/offers/usePromotions';
import { translate } from '@/locales/translate';

export default function OfferScreen(): ReactNode {
  const { promotionId } = useLocalSearchParams<{ promotionId: string }>();
  const { record: promotion, ...content } = usePromotion(promotionId);

  if (promotion === null) {
    return (
      <MissingRecordScreen
        content={content}
        title={translate('offers.missingTitle')}
        message={translate('offers.missingMessage')}
      />
    );
  }
  return <OfferDetail promotion={promotion} />;
}
