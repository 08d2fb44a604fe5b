import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { localeSchema } from '@domain/accounts/userProfile';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { currentLocale, SELECTABLE_LOCALES, translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

/** Shows the current language and those that are announced. Only one is selectable so far. */
export function LanguageChoice(): ReactNode {
  return (
    <Row role="radiogroup" aria-label={translate('common.language')} isWrapping style={styles.options}>
      {localeSchema.options.map((locale) => {
        const isSelected = locale === currentLocale;
        const isSelectable = SELECTABLE_LOCALES.includes(locale);
        return (
          <Row
            key={locale}
            accessible
            role="radio"
            aria-checked={isSelected}
            aria-disabled={!isSelectable}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={styles.texts}>
              <AppText variant="headline" color={isSelectable ? colors.text : colors.textSecondary}>
                {translate(`common.languages.${locale}`)}
              </AppText>
              {!isSelectable && (
                <AppText variant="caption" color={colors.textSecondary}>
                  {translate('common.comingSoon')}
                </AppText>
              )}
            </View>
            {isSelected && <Icon name="checkmark-circle-outline" size={24} />}
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minWidth: '47%',
    maxWidth: '100%',
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.surface },
  texts: { flexShrink: 1 },
});
