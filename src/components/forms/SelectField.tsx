import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

interface SelectFieldProps {
  label: string;
  /** The current choice as the user reads it. Empty when there is none. */
  value: string;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
}

/** A labelled field that opens a picker. Its accessible name is "label, value". */
export function SelectField({
  label,
  value,
  placeholder = translate('common.choose'),
  icon = 'chevron-down',
  error,
  onPress,
}: SelectFieldProps): ReactNode {
  const text = value || placeholder;
  return (
    <View>
      <Touchable
        aria-label={`${label}, ${text}`}
        accessibilityHint={error}
        style={[fieldStyles.box, error !== undefined && fieldStyles.invalidBox]}
        onPress={onPress}
      >
        <View style={styles.content}>
          <AppText variant="caption" color={colors.textSecondary}>
            {label}
          </AppText>
          <AppText variant="bodyLarge" color={value ? colors.text : colors.textSecondary} numberOfLines={2}>
            {text}
          </AppText>
        </View>
        <Icon name={icon} size={18} color={colors.textSecondary} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
});
