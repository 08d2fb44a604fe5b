import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme/theme';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color={colors.danger} style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
