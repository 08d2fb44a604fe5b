import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import type { ContentState } from '@/hooks/content/useContent';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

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
      ListHeaderComponent={
        status === 'ready' && error !== null ? (
          <View style={styles.notice}>
            <Notice
              icon="cloud-offline-outline"
              message={translate('common.staleList')}
              actionLabel={translate('common.retry')}
              onPress={() => void refresh()}
            />
          </View>
        ) : null
      }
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
  notice: { marginBottom: spacing.md },
  gap: { height: spacing.md },
});
