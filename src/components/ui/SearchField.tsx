import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { translate } from '@/locales/translate';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength' | 'onSubmitEditing'> {
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon="close" label={translate('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
