import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Promotion } from '@domain/promotions/promotion';
import { getPeriodStatus } from '@domain/time/period';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { usePeriodClock } from '@/hooks/app/usePeriodClock';
import { translate } from '@/locales/translate';
import { spacing, tones } from '@/theme/theme';

import { OFFER_APPEARANCE } from './offerAppearance';
import { OfferCode } from './OfferCode';
import { formatRemainingDays, formatValidity } from './offerTexts';
import { UnavailableOffer } from './UnavailableOffer';

export function OfferDetail({ promotion }: { promotion: Promotion }): ReactNode {
  const { category, discountText, businessName, isExclusive, title, code, details } = promotion;
  const { icon, tone } = OFFER_APPEARANCE[category];
  const now = usePeriodClock([promotion]);
  const status = getPeriodStatus(promotion, now);

  if (status !== 'current') {
    return <UnavailableOffer promotion={promotion} status={status} />;
  }
  const countdown = formatRemainingDays(promotion, now);
  return (
    <Screen title={businessName}>
      <Card tone={tone} style={styles.banner}>
        <Icon name={icon} size={36} color={tones[tone].strong} />
        <AppText variant="display" color={tones[tone].strong} isCentered>
          {discountText}
        </AppText>
      </Card>
      <View style={styles.heading}>
        <Row isWrapping gap="xs">
          <Tag tone={tone} label={translate(`offers.categories.${category}`)} />
          {isExclusive && <Tag tone="inverse" label={translate('offers.exclusive')} />}
          {countdown !== null && <Tag tone="red" label={countdown} />}
        </Row>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <FactLine icon="storefront-outline" text={businessName} />
        <FactLine icon="time-outline" text={formatValidity(promotion)} />
      </View>
      {code === null ? (
        <Notice
          icon="phone-portrait-outline"
          title={translate('offers.noCodeTitle')}
          message={translate('offers.noCodeMessage')}
        />
      ) : (
        <OfferCode code={code} />
      )}
      {details !== '' && (
        <>
          <SectionTitle title={translate('offers.terms')} />
          <AppText>{details}</AppText>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  heading: { gap: spacing.sm, marginVertical: spacing.xs },
});
