import type { ReactNode } from 'react';

import { type Promotion, PROMOTION_CATEGORIES } from '@domain/promotions/promotion';

import { FormTextField } from '@/components/forms/FormTextField';
import { OFFER_APPEARANCE } from '@/components/offers/offerAppearance';
import { formatDayRange } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';

import { ChoiceField } from '../fields/ChoiceField';
import { OptionalTextField } from '../fields/OptionalTextField';
import { PeriodFields } from '../fields/PeriodFields';
import { SwitchField } from '../fields/SwitchField';
import type { KindDefinition } from './kindDefinition';
import { countPeriods, getCityInstant, getPeriodTags } from './periods';

const DEFAULT_DURATION_DAYS = 30;

function PromotionFields(): ReactNode {
  return (
    <>
      <FormTextField name="businessName" label={translate('editor.fields.businessName')} />
      <FormTextField name="title" label={translate('editor.fields.title')} />
      <FormTextField
        name="discountText"
        label={translate('editor.fields.discountText')}
        placeholder={translate('editor.fields.discountExample')}
      />
      <ChoiceField
        name="category"
        label={translate('editor.fields.category')}
        options={PROMOTION_CATEGORIES}
        getLabel={(category) => translate(`offers.categories.${category}`)}
      />
      <PeriodFields />
      <FormTextField name="details" label={translate('editor.fields.terms')} multiline />
      <OptionalTextField name="code" label={translate('editor.fields.code')} autoCapitalize="characters" />
      <SwitchField
        name="isExclusive"
        icon="star-outline"
        tone="orange"
        title={translate('editor.fields.isExclusive')}
      />
    </>
  );
}

export const promotionDefinition: KindDefinition<Promotion> = {
  icon: 'pricetag-outline',
  tone: 'orange',
  summarize(promotions, now) {
    const total = translate('editor.home.currentOffers', { total: countPeriods(promotions, 'current', now) });
    const count = countPeriods(promotions, 'upcoming', now);
    return count === 0 ? total : translate('editor.home.scheduledOffers', { total, count });
  },
  describe: (promotion) => ({
    ...OFFER_APPEARANCE[promotion.category],
    title: promotion.title,
    subtitle: `${promotion.businessName} · ${formatDayRange(promotion, 'd MMM')}`,
  }),
  getTags: getPeriodTags,
  compareRecords: (left, right) => right.endsAt - left.endsAt,
  createValues: (now) => ({
    businessName: '',
    category: null,
    title: '',
    discountText: '',
    details: '',
    code: null,
    isExclusive: false,
    startsAt: getCityInstant(now, 0, 0),
    endsAt: getCityInstant(now, DEFAULT_DURATION_DAYS, 0),
  }),
  getErrorMessages: () => ({}),
  Fields: PromotionFields,
};
