import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { translate } from '@/locales/translate';
import { playSuccessHaptic } from '@/services/device/haptics';
import { showToast, showToastForError } from '@/stores/toast';
import { colors, radii, spacing } from '@/theme/theme';

/** A longer code does not fit one line of a small phone in the display size. */
const MAX_LARGE_CODE_LENGTH = 9;

async function copyCode(code: string): Promise<void> {
  await setStringAsync(code);
  playSuccessHaptic();
  showToast(translate('offers.codeCopied'));
}

export function OfferCode({ code }: { code: string }): ReactNode {
  return (
    <View style={styles.frame}>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {translate('offers.codeHint')}
      </AppText>
      <AppText
        selectable
        variant={code.length > MAX_LARGE_CODE_LENGTH ? 'heading' : 'display'}
        maxFontSizeMultiplier={1.2}
        isCentered
        style={styles.code}
      >
        {code}
      </AppText>
      <Button
        label={translate('offers.copyCode')}
        icon="copy-outline"
        onPress={() => void copyCode(code).catch(showToastForError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
  code: { letterSpacing: 1, marginBottom: spacing.xs },
});
