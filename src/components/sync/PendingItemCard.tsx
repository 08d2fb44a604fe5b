import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { formatLongDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';
import { getActionLabel } from '@/stores/syncActions/registry';
import { type PendingItem, removeItem, requestRetry, useSyncQueueStore } from '@/stores/syncQueue';
import { showToastForError } from '@/stores/toast';
import { colors, spacing } from '@/theme/theme';

import { PendingSyncTag } from './PendingSyncTag';

export function PendingItemCard({ item }: { item: PendingItem }): ReactNode {
  const isOnline = useIsOnline();
  const isActive = useSyncQueueStore(({ activeItemId }) => activeItemId === item.id);
  const isStalled = useSyncQueueStore(({ stalledItemId }) => isOnline && stalledItemId === item.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const label = getActionLabel(item.action);

  return (
    <Card>
      <Row gap="md">
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatLongDate(item.createdAt)}
          </AppText>
          {isStalled ? (
            <Tag icon="alert-circle-outline" tone="red" label={translate('sync.failed')} />
          ) : (
            <PendingSyncTag />
          )}
        </View>
        <IconButton
          icon="trash-outline"
          label={translate('sync.discard.label', { action: label })}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Row>
      {isStalled && (
        <Button
          label={translate('common.retry')}
          icon="refresh-outline"
          isSmall
          isLoading={isActive}
          onPress={requestRetry}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={translate('sync.discard.title')}
          message={label}
          confirmLabel={translate('sync.discard.confirm')}
          cancelLabel={translate('sync.discard.cancel')}
          onConfirm={() => void removeItem(item).catch(showToastForError)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
});
