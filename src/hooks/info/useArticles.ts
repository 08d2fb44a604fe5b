import { useMemo } from 'react';

import type { InfoArticle } from '@domain/articles/infoArticle';

import { currentLocale } from '@/locales/translate';
import { articleSource } from '@/services/content/articleSource';

import { type ContentState, useContent } from '../content/useContent';

/** Returns the articles in the app's language, in the editors' order. */
export function useArticles(): ContentState<InfoArticle> {
  const content = useContent(articleSource);
  const records = useMemo(
    () =>
      content.records
        .filter(({ locale }) => locale === currentLocale)
        .sort((left, right) => left.order - right.order || left.id.localeCompare(right.id)),
    [content.records],
  );
  return { ...content, records };
}
