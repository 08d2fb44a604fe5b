import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Promotion } from '@domain/promotions/promotion';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { translate } from '@/locales/translate';
import { colors, spacing, tones } from '@/theme/theme';

import { OFFER_APPEARANCE } from './offerAppearance';
import { formatRemainingDays, formatShortValidity } from './offerTexts';
import { Perforation } from './Perforation';

/** A longer discount does not fit the stub in the heading size. */
const MAX_LARGE_DISCOUNT_LENGTH = 6;

export function OfferCard({ promotion, now }: { promotion: Promotion; now: number }): ReactNode {
  const { id, category, discountText, businessName, isExclusive, title } = promotion;
  const { icon, tone } = OFFER_APPEARANCE[category];
  const { strong, tint } = tones[tone];
  const countdown = formatRemainingDays(promotion, now);

  return (
    <Card hasPadding={false} style={styles.card} onPress={() => router.navigate(`/offers/${id}`)}>
      <View style={[styles.stub, { backgroundColor: tint }]}>
        <Icon name={icon} size={24} color={strong} />
        <AppText
          variant={discountText.length > MAX_LARGE_DISCOUNT_LENGTH ? 'headline' : 'heading'}
          color={strong}
          maxFontSizeMultiplier={1.2}
          isCentered
        >
          {discountText}
        </AppText>
        <Perforation />
      </View>
      <View style={styles.texts}>
        <Row isWrapping gap="xs">
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={2} style={styles.business}>
            {businessName}
          </AppText>
          {isExclusive && <Tag label={translate('offers.exclusive')} tone="inverse" />}
        </Row>
        <AppText variant="headline" numberOfLines={3}>
          {title}
        </AppText>
        <Row gap="xs">
          <Icon name="time-outline" size={15} color={colors.textSecondary} />
          <AppText variant="caption" color={colors.textSecondary} style={styles.fill}>
            {formatShortValidity(promotion, now)}
          </AppText>
        </Row>
        {countdown !== null && (
          <AppText variant="captionStrong" color={colors.danger}>
            {countdown}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 104 },
  stub: {
    width: '30%',
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xs, padding: 14 },
  business: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
});
