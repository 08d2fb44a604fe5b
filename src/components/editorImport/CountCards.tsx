import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportCounts } from '@domain/import/importContracts';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { radii, spacing, tones } from '@/theme/theme';

const STATUSES = ['new', 'changed', 'unchanged', 'refused'] as const;

export const STATUS_TONES = { new: 'green', changed: 'blue', unchanged: 'neutral', refused: 'red' } as const;

export function CountCards({ counts }: { counts: ImportCounts }): ReactNode {
  return (
    <Row isWrapping style={styles.grid}>
      {STATUSES.map((status) => {
        const count = counts[status];
        const { strong, tint } = tones[count === 0 ? 'neutral' : STATUS_TONES[status]];
        const label = translate(`editorImport.counts.${status}`, { count });
        return (
          <View
            key={status}
            accessible
            aria-label={`${formatInteger(count)} ${label}`}
            style={[styles.card, { backgroundColor: tint }]}
          >
            <AppText variant="heading" color={strong}>
              {formatInteger(count)}
            </AppText>
            <AppText variant="captionStrong" color={strong}>
              {label}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
});
