import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import searchIllustration from '@assets/illustrations/state-search.webp';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { useArticles } from '@/hooks/info/useArticles';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { ArticleSearchResults } from './ArticleSearchResults';
import { InfoOverview } from './InfoOverview';

const MAX_QUERY_LENGTH = 80;

export function InfoBox(): ReactNode {
  const { records: articles, status, error, refresh } = useArticles();
  const [query, setQuery] = useState('');
  const pullToRefreshProps = usePullToRefresh(refresh);
  const paddingBottom = useTabBarInset() + spacing.lg;

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pullToRefreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {status === 'loading' && <Skeleton cardHeight={220} count={2} />}
      {status === 'error' && <ErrorState error={error} onRetry={refresh} />}
      {status === 'ready' && articles.length === 0 && (
        <EmptyState
          illustration={searchIllustration}
          title={translate('info.emptySectionTitle')}
          message={translate('info.emptyMessage')}
          action={{ label: translate('info.refresh'), variant: 'secondary', onPress: () => void refresh() }}
        />
      )}
      {articles.length > 0 && (
        <>
          <SearchField
            placeholder={translate('info.search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
          {query.trim() === '' ? (
            <InfoOverview articles={articles} />
          ) : (
            <ArticleSearchResults articles={articles} query={query} onClear={() => setQuery('')} />
          )}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
