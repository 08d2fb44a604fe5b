import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/app/MissingRecordScreen';
import { ArticleList } from '@/components/info/ArticleList';
import { Screen } from '@/components/ui/Screen';
import { useArticles } from '@/hooks/info/useArticles';
import { translate } from '@/locales/translate';

export default function SectionScreen(): ReactNode {
  const { section } = useLocalSearchParams<{ section: string }>();
  const content = useArticles();
  const articles = content.records.filter((article) => article.section === section);
  const [firstArticle] = articles;

  if (firstArticle === undefined) {
    return (
      <MissingRecordScreen
        content={content}
        title={translate('info.emptySectionTitle')}
        message={translate('info.emptySectionMessage')}
      />
    );
  }
  return (
    <Screen title={translate(`info.sections.${firstArticle.section}.title`)}>
      <ArticleList articles={articles} />
    </Screen>
  );
}
