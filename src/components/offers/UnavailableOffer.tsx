import { router } from 'expo-router';
import type { ReactNode } from 'react';

import offersIllustration from '@assets/illustrations/state-offers.webp';
import type { Promotion } from '@domain/promotions/promotion';
import { getLastInstant } from '@domain/time/period';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatLongDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';

interface UnavailableOfferProps {
  promotion: Promotion;
  status: 'upcoming' | 'past';
}

export function UnavailableOffer({ promotion, status }: UnavailableOfferProps): ReactNode {
  const date = formatLongDate(status === 'past' ? getLastInstant(promotion) : promotion.startsAt);
  return (
    <Screen>
      <EmptyState
        illustration={offersIllustration}
        title={translate(`offers.${status}.title`)}
        message={translate(`offers.${status}.message`, { businessName: promotion.businessName, date })}
        action={{ label: translate('offers.seeCurrent'), onPress: () => router.dismissTo('/offers') }}
      />
    </Screen>
  );
}
