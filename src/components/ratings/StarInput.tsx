import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STAR_VALUES, type Stars } from '@domain/ratings/rating';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { translate } from '@/locales/translate';
import { playSelectionHaptic } from '@/services/device/haptics';
import { colors, radii, spacing } from '@/theme/theme';

const VERDICTS = { 1: 'bad', 2: 'poor', 3: 'fair', 4: 'good', 5: 'excellent' } as const;

interface StarInputProps {
  value: Stars | null;
  error: string | undefined;
  onChange: (stars: Stars) => void;
}

export function StarInput({ value, error, onChange }: StarInputProps): ReactNode {
  function handleSelect(stars: Stars): void {
    playSelectionHaptic();
    onChange(stars);
  }

  return (
    <View style={styles.container}>
      <Row gap="xs" role="radiogroup" aria-label={translate('ratings.starsLabel')}>
        {STAR_VALUES.map((stars) => {
          const isFilled = value !== null && stars <= value;
          return (
            <Touchable
              key={stars}
              role="radio"
              aria-label={translate('ratings.stars', { count: stars })}
              aria-checked={stars === value}
              style={styles.star}
              onPress={() => handleSelect(stars)}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={40}
                color={isFilled ? colors.star : colors.textInactive}
              />
            </Touchable>
          );
        })}
      </Row>
      {value === null ? (
        <AppText
          isCentered
          role={error ? 'alert' : undefined}
          color={error ? colors.danger : colors.textSecondary}
        >
          {error ?? translate('ratings.starsHint')}
        </AppText>
      ) : (
        <AppText variant="bodyStrong">{translate(`ratings.verdicts.${VERDICTS[value]}`)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  star: { padding: spacing.xs, borderRadius: radii.round },
});
