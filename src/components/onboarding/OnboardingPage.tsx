import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '@assets/app/logo.png';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { PageDots } from '@/components/ui/PageDots';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { colors, motion, radii, spacing } from '@/theme/theme';

/** A cover that a short screen or large text makes lower has no room for the logo above its subject. */
const MIN_FULL_COVER_HEIGHT = 400;

export interface OnboardingStepProps {
  stepIndex: number;
  stepCount: number;
  onComplete: () => void;
}

interface OnboardingPageProps extends OnboardingStepProps {
  cover: number;
  /** The vertical position of the cover's subject, kept in view on a low cover. */
  coverFocus?: `${number}%`;
  title: string;
  message: string;
  /** Overrides the props of the "Continuer" button. */
  action?: Partial<ButtonProps>;
  children: ReactNode;
}

export function OnboardingPage({
  stepIndex,
  stepCount,
  onComplete,
  cover,
  coverFocus = '50%',
  title,
  message,
  action,
  children,
}: OnboardingPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  return (
    <Animated.View entering={FadeIn.duration(motion.slowMs)} style={styles.page}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View
          style={[styles.cover, { paddingTop: insets.top + spacing.screen }]}
          onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height < MIN_FULL_COVER_HEIGHT)}
        >
          <Image
            source={cover}
            accessibilityLabel=""
            contentPosition={{ top: isCompact ? coverFocus : '25%', left: '50%' }}
            style={StyleSheet.absoluteFill}
          />
          {!isCompact && (
            <Row>
              <Image source={logo} accessibilityLabel="" style={styles.logo} />
              <AppText variant="title">{translate('common.appName')}</AppText>
            </Row>
          )}
        </View>
        <View style={styles.panel}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary}>{message}</AppText>
          {children}
        </View>
      </ScrollView>
      <Row style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        <PageDots
          label={translate('onboarding.progress', { position: stepIndex + 1, total: stepCount })}
          index={stepIndex}
          count={stepCount}
        />
        <Button
          label={translate('common.continue')}
          trailingIcon="arrow-forward"
          isLoading={false}
          onPress={onComplete}
          {...action}
          style={styles.action}
        />
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  cover: { flexGrow: 1, minHeight: 220, alignItems: 'center' },
  logo: { width: 28, height: 28 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  title: { fontSize: 27, letterSpacing: -1 },
  footer: { justifyContent: 'space-between', paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  action: { flexShrink: 1 },
});
