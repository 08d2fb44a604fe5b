import type { ReactNode } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { OfferList } from '@/components/offers/OfferList';
import { translate } from '@/locales/translate';

export default function OffersTab(): ReactNode {
  return (
    <TabScreen title={translate('common.tabs.offers')}>
      <OfferList />
    </TabScreen>
  );
}
