import { useArticles } from '@/hooks/info/useArticles';

/** Mounted at the root, so that the emergency numbers are stored before the info tab is ever opened. */
export function ArticlePreloader(): null {
  useArticles();
  return null;
}
