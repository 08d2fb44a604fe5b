import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { colors, radii, spacing } from '@/theme/theme';

interface SignInPageProps {
  /** One of the `dog-*` images in assets/illustrations. */
  portrait: number;
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInPage({ portrait, title, message, children }: SignInPageProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Screen>
      <View style={styles.introduction}>
        <Row gap="md">
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {!isShortScreen && <Image source={portrait} accessibilityLabel="" style={styles.portrait} />}
        </Row>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { flex: 1 },
  portrait: { width: 72, height: 72, borderRadius: radii.card },
});
