import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { InfoArticle } from '@domain/articles/infoArticle';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { SECTION_APPEARANCE } from './sectionAppearance';

export function ArticleList({ articles }: { articles: readonly InfoArticle[] }): ReactNode {
  return (
    <ListGroup>
      {articles.map(({ id, section, title, summary }) => (
        <ListRow
          key={id}
          {...SECTION_APPEARANCE[section]}
          title={title}
          subtitle={summary}
          onPress={() => router.navigate(`/articles/${id}`)}
        />
      ))}
    </ListGroup>
  );
}
