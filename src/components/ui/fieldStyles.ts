import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme/theme';

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
});
