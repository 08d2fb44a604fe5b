import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { ArticleDetail } from '@/components/info/ArticleDetail';
import { useArticles } from '@/hooks/info/useArticles';
import { translate } from '@/locales/translate';

export default function ArticleScreen(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const articles = useArticles();
  const article = articles.records.find(({ id }) => id === articleId);

  if (article === undefined) {
    return (
      <MissingRecordScreen
        content={articles}
        title={translate('info.missingTitle')}
        message={translate('info.missingMessage')}
      />
    );
  }
  return <ArticleDetail article={article} />;
}
