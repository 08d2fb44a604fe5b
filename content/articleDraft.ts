import type { InfoArticleFields } from '../domain/articles/infoArticle';

/** An article as it is written in a section file. Its position in the file sets its order. */
export interface ArticleDraft extends Pick<InfoArticleFields, 'title' | 'summary' | 'body'> {
  id: string;
  phone?: string;
  sourceUrl: string;
}
