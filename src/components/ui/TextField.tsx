import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE, spacing, typography } from '@/theme/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { fieldStyles } from './fieldStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput | null>;
  label: string;
  error?: string;
  trailing?: ReactNode;
}

/** A multiline field with a `maxLength` shows a character counter. */
export function TextField({
  ref,
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value = '' } = inputProps;
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
        onPress={() => inputRef.current?.focus()}
      >
        <View style={styles.content}>
          <AppText aria-hidden variant="caption" color={colors.textSecondary}>
            {label}
          </AppText>
          <TextInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.text}
            style={[styles.input, multiline && styles.multilineInput]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {multiline && maxLength !== undefined && (
            <AppText variant="caption" color={colors.textSecondary} style={styles.counter}>
              {`${value.length} / ${maxLength}`}
            </AppText>
          )}
        </View>
        {trailing}
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  input: {
    minHeight: typography.bodyLarge.lineHeight,
    padding: 0,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 76, paddingTop: spacing.xs, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingBottom: spacing.xs },
});
