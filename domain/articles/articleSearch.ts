import MiniSearch from 'minisearch';

import { getIndexTerms, getKeywords } from '../search/searchTerms';
import type { InfoArticle } from './infoArticle';

const TAG_OR_ENTITY = /<[^>]*>|&#?\w+;/g;

/** The allowed edit distance, as a fraction of the keyword's length. */
const FUZZINESS = 0.2;

/** Returns a function that finds the articles containing every keyword of a query, best match first. */
export function createArticleSearch(articles: readonly InfoArticle[]): (query: string) => InfoArticle[] {
  const index = new MiniSearch({
    fields: ['title', 'summary', 'text'],
    tokenize: getIndexTerms,
    searchOptions: {
      tokenize: getKeywords,
      combineWith: 'AND',
      prefix: true,
      boost: { title: 6, summary: 3 },
    },
  });
  index.addAll(articles.map((article) => ({ ...article, text: article.body.replace(TAG_OR_ENTITY, ' ') })));

  return (query) => {
    const exactMatches = index.search(query);
    const matches = exactMatches.length > 0 ? exactMatches : index.search(query, { fuzzy: FUZZINESS });
    return matches.flatMap((match) => articles.find(({ id }) => id === match.id) ?? []);
  };
}
