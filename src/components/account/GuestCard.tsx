import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import portrait from '@assets/illustrations/dog-golden.webp';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

export function GuestCard(): ReactNode {
  return (
    <Card tone="neutral">
      <Row gap="md">
        <Image source={portrait} accessibilityLabel="" style={styles.portrait} />
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            {translate('signIn.onboarding.title')}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {translate('signIn.benefits')}
          </AppText>
        </View>
      </Row>
      <Button label={translate('signIn.open')} isSmall onPress={() => router.navigate('/sign-in')} />
      <Button
        label={translate('signIn.signUp.title')}
        variant="surface"
        isSmall
        onPress={() => router.navigate('/sign-up')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  portrait: { width: 72, height: 72, borderRadius: radii.card },
  texts: { flex: 1, gap: spacing.xs },
});
