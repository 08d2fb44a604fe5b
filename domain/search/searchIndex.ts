import MiniSearch, { type Query, type SearchResult as IndexMatch } from 'minisearch';

import { getEntryKeys, type RankedEntry, rankMatches } from './rankMatches';
import type { SearchResult } from './searchAddressContract';
import {
  expandAbbreviation,
  getIndexTerms,
  getKeywordVariants,
  isStreetType,
  splitLocality,
} from './searchTerms';

const MAX_KEYWORD_COUNT = 8;

export interface SearchIndex {
  /** Adds the entry, or replaces the one that has this `id`. `categoryWords` find it but are not shown. */
  setEntry: (id: string, result: SearchResult, categoryWords?: string) => void;
  deleteEntry: (id: string) => void;
  search: (query: string) => SearchResult[];
}

interface IndexDocument extends Pick<SearchResult, 'label' | 'detail'> {
  id: string;
  categoryWords: string;
}

/** A transposition counts as two edits. */
function getMaxEditDistance(term: string): number {
  if (term.length < 4) {
    return 0;
  }
  return term.length === 4 ? 1 : 2;
}

/** "st" is both the abbreviation of "saint" and a prefix of "stand". The prefix "ch" already finds "chemin". */
function getAlternatives(keyword: string): string[] {
  const expansion = expandAbbreviation(keyword);
  return expansion.startsWith(keyword) ? [keyword] : [keyword, expansion];
}

function buildQuery(keywords: string[], isFuzzy: boolean): Query {
  return {
    combineWith: 'AND',
    queries: keywords.slice(0, MAX_KEYWORD_COUNT).map((keyword) => ({
      combineWith: 'OR',
      queries: getAlternatives(keyword),
      prefix: true,
      fuzzy: isFuzzy && getMaxEditDistance,
    })),
  };
}

export function createSearchIndex(): SearchIndex {
  const entries = new Map<string, RankedEntry & { document: IndexDocument }>();
  const index = new MiniSearch<IndexDocument>({
    fields: ['label', 'detail', 'categoryWords'],
    tokenize: getIndexTerms,
    searchOptions: { tokenize: (term) => [term], boost: { label: 10 } },
  });

  function deleteEntry(id: string): void {
    const entry = entries.get(id);
    if (entry !== undefined) {
      index.remove(entry.document);
      entries.delete(id);
    }
  }

  function setEntry(id: string, result: SearchResult, categoryWords = ''): void {
    deleteEntry(id);
    const document = { id, label: result.label, detail: result.detail, categoryWords };
    index.add(document);
    entries.set(id, { result, document, ...getEntryKeys(result) });
  }

  /** A leading street type filters the matches of the other keywords: searching it would score most streets. */
  function findMatches(keywords: string[], isFuzzy: boolean): IndexMatch[] {
    const [firstKeyword = '', ...otherKeywords] = keywords;
    if (!isStreetType(firstKeyword) || otherKeywords.length === 0) {
      return index.search(buildQuery(keywords, isFuzzy));
    }
    const streetType = expandAbbreviation(firstKeyword);
    return index.search(buildQuery(otherKeywords, isFuzzy), {
      // A boost of 0 skips the document before it is scored.
      boostDocument: (id: string) => (entries.get(id)?.terms.includes(streetType) ? 1 : 0),
    });
  }

  function search(query: string): SearchResult[] {
    const keywordVariants = getKeywordVariants(splitLocality(query).subject);
    for (const isFuzzy of [false, true]) {
      for (const keywords of keywordVariants) {
        const matches = findMatches(keywords, isFuzzy);
        if (matches.length > 0) {
          return rankMatches(matches, entries, query, keywords);
        }
      }
    }
    return [];
  }

  return { setEntry, deleteEntry, search };
}
