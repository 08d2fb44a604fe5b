import type { ReactNode } from 'react';

import doneIllustration from '@assets/illustrations/state-done.webp';
import type { Block } from '@domain/friends/block';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUnblockUser } from '@/hooks/friends/friendMutations';
import { useBlocks } from '@/hooks/friends/useBlocks';
import { formatLongDate } from '@/locales/formatDates';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

function BlockRow({ block: { blockedId, blockedName, createdAt } }: { block: Block }): ReactNode {
  const unblock = useUnblockUser(blockedId, blockedName);
  return (
    <ListRow
      title={blockedName}
      subtitle={translate('friends.blocked.since', { date: formatLongDate(createdAt) })}
      trailing={
        <Button
          isSmall
          variant="secondary"
          label={translate('friends.blocked.unblock')}
          accessibilityLabel={translate('friends.blocked.unblockLabel', { name: blockedName })}
          isLoading={unblock.isPending}
          onPress={unblock.run}
        />
      }
    />
  );
}

export function BlockedList(): ReactNode {
  const { data: blocks, error, refetch } = useBlocks();

  if (blocks === undefined) {
    return error === null ? <Skeleton count={3} /> : <ErrorState error={error} onRetry={refetch} />;
  }
  if (blocks.length === 0) {
    return (
      <EmptyState
        illustration={doneIllustration}
        title={translate('friends.blocked.emptyTitle')}
        message={translate('friends.blocked.emptyMessage')}
      />
    );
  }
  return (
    <>
      <AppText color={colors.textSecondary}>{translate('friends.blocked.hint')}</AppText>
      <ListGroup>
        {blocks.map((block) => (
          <BlockRow key={block.blockedId} block={block} />
        ))}
      </ListGroup>
    </>
  );
}
