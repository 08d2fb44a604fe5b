import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STAR_VALUES } from '@domain/ratings/rating';
import type { Review } from '@domain/ratings/ratingContracts';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/hooks/app/useNow';
import { formatRelativeDate } from '@/locales/formatRelativeDate';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

const AGE_UPDATE_INTERVAL_MS = 60 * 60 * 1000;

interface ReviewBodyProps {
  title: string;
  review: Pick<Review, 'stars' | 'comment' | 'publishedAt'>;
  action: ReactNode;
  children?: ReactNode;
}

export function ReviewBody({ title, review, action, children }: ReviewBodyProps): ReactNode {
  const now = useNow(AGE_UPDATE_INTERVAL_MS);
  return (
    <View style={styles.review}>
      <Row>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <Row isWrapping>
            <View
              accessible
              role="img"
              aria-label={translate('ratings.stars', { count: review.stars })}
              style={styles.stars}
            >
              {STAR_VALUES.map((stars) => (
                <Icon
                  key={stars}
                  name="star"
                  size={14}
                  color={stars <= review.stars ? colors.star : colors.borderStrong}
                />
              ))}
            </View>
            <AppText variant="caption" color={colors.textSecondary}>
              {formatRelativeDate(review.publishedAt, now)}
            </AppText>
          </Row>
        </View>
        {action}
      </Row>
      {review.comment !== '' && <AppText color={colors.textSecondary}>{review.comment}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.xs },
  heading: { flex: 1, gap: 2 },
  stars: { flexDirection: 'row', gap: 1 },
});
