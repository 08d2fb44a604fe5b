import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import type { ContentState } from '@/hooks/content/useContent';
import { spacing } from '@/theme/theme';

import { StaleListNotice } from './StaleListNotice';

const SKELETON_CARD_HEIGHT = 112;

interface TabListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  content: Omit<ContentState<unknown>, 'records'>;
  emptyState: ReactNode;
}

function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A tab's list of cards, with pull-to-refresh and its loading, error and empty states. */
export function TabList<Item>({ content, emptyState, ...listProps }: TabListProps<Item>): ReactNode {
  const { status, error, refresh } = content;
  const pullToRefreshProps = usePullToRefresh(refresh);
  const paddingBottom = useTabBarInset() + spacing.lg;

  return (
    <FlashList
      {...listProps}
      {...pullToRefreshProps}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={<StaleListNotice {...content} />}
      ListEmptyComponent={
        <>
          {status === 'loading' && <Skeleton cardHeight={SKELETON_CARD_HEIGHT} />}
          {status === 'error' && <ErrorState error={error} onRetry={refresh} />}
          {status === 'ready' && emptyState}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  gap: { height: spacing.md },
});
