import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/app/goBack';
import { translate } from '@/locales/translate';
import { sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface ScreenHeaderProps {
  title?: string;
  /** An `IconButton`, shown at the right. */
  headerAction?: ReactNode;
  /** True over a picture or a tinted background. */
  isFloating?: boolean;
}

export function ScreenHeader({ title, headerAction, isFloating = false }: ScreenHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <IconButton
        icon="chevron-back"
        label={translate('common.back')}
        variant={isFloating ? 'surface' : 'secondary'}
        onPress={goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="headline" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{headerAction}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  title: { flex: 1, pointerEvents: 'none' },
  action: { minWidth: sizes.touchTarget },
});
