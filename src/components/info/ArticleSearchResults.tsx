import { type ReactNode, useMemo } from 'react';

import searchIllustration from '@assets/illustrations/state-search.webp';
import { createArticleSearch } from '@domain/articles/articleSearch';
import type { InfoArticle } from '@domain/articles/infoArticle';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { translate } from '@/locales/translate';

import { ArticleList } from './ArticleList';

interface ArticleSearchResultsProps {
  articles: readonly InfoArticle[];
  query: string;
  onClear: () => void;
}

export function ArticleSearchResults({ articles, query, onClear }: ArticleSearchResultsProps): ReactNode {
  const searchArticles = useMemo(() => createArticleSearch(articles), [articles]);
  const matches = searchArticles(query);

  if (matches.length === 0) {
    return (
      <EmptyState
        illustration={searchIllustration}
        title={translate('info.search.emptyTitle')}
        message={translate('info.search.emptyMessage')}
        action={{ label: translate('info.search.clear'), variant: 'secondary', onPress: onClear }}
      />
    );
  }
  return (
    <>
      <SectionTitle title={translate('info.search.count', { count: matches.length })} />
      <ArticleList articles={matches} />
    </>
  );
}
