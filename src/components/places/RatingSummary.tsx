import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@domain/places/place';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { formatInteger, formatOneDecimal } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

interface RatingSummaryProps {
  place: Place;
  variant: 'body' | 'caption';
}

/** The average and count of a venue's ratings, followed by its address. */
export function RatingSummary({
  place: { ratingSum, ratingCount, address },
  variant,
}: RatingSummaryProps): ReactNode {
  const isRated = ratingCount > 0;
  return (
    <Row gap="xs" style={variant === 'body' && styles.multilineRow}>
      {isRated && <Icon name="star" size={variant === 'body' ? 18 : 15} color={colors.star} />}
      <AppText
        variant={variant}
        color={colors.textSecondary}
        numberOfLines={variant === 'body' ? undefined : 1}
        style={styles.text}
      >
        {isRated ? (
          <AppText variant={`${variant}Strong`}>
            {`${formatOneDecimal(ratingSum / ratingCount)} (${formatInteger(ratingCount)})`}
          </AppText>
        ) : (
          <AppText variant={variant} color={colors.textSecondary}>
            {translate('places.noRatings')}
          </AppText>
        )}
        {address !== '' && ` · ${address}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  multilineRow: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
