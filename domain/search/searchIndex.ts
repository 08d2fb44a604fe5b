import MiniSearch, { type Query, type SearchResult as IndexMatch } from 'minisearch';

import type { SearchResult } from './searchAddressContract';
import {
  expandAbbreviation,
  getIndexTerms,
  getKeywords,
  getKeywordVariants,
  isNumberTerm,
  splitTerms,
} from './searchTerms';

const MAX_RESULT_COUNT = 8;
const MAX_KEYWORD_COUNT = 8;

const KIND_WEIGHTS: Record<SearchResult['kind'], number> = {
  commune: 1.5,
  district: 1.5,
  place: 1.1,
  street: 1,
};

export interface SearchIndex {
  /** Adds the entry, or replaces the one that has this `id`. */
  setEntry: (id: string, result: SearchResult) => void;
  deleteEntry: (id: string) => void;
  search: (query: string) => SearchResult[];
}

/** The forms in which an entry and a query are compared for ranking. */
interface RankingKeys {
  phrase: string;
  keywordPhrase: string;
  numberTerms: string[];
}

interface IndexEntry extends RankingKeys {
  result: SearchResult;
}

function getRankingKeys(label: string, keywords: string[], detail = ''): RankingKeys {
  const terms = splitTerms(label);
  return {
    phrase: terms.map(expandAbbreviation).join(' '),
    keywordPhrase: keywords.map(expandAbbreviation).join(' '),
    numberTerms: [...terms, ...splitTerms(detail)].filter(isNumberTerm),
  };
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

/** In descending priority: the whole label, a number, the start of the label, no keyword left to the detail. */
function getMatchTier(entry: IndexEntry, query: RankingKeys, { match }: IndexMatch): number {
  const isWholeLabel = entry.keywordPhrase === query.keywordPhrase;
  const hasNumber = query.numberTerms.some((term) => entry.numberTerms.includes(term));
  const isLabelPrefix = entry.phrase.startsWith(query.phrase);
  const isLabelMatch = Object.values(match).every((fields) => fields.includes('label'));
  return Number(isWholeLabel) * 8 + Number(hasNumber) * 4 + Number(isLabelPrefix) * 2 + Number(isLabelMatch);
}

export function createSearchIndex(): SearchIndex {
  const entries = new Map<string, IndexEntry>();
  const index = new MiniSearch<SearchResult & { id: string }>({
    fields: ['label', 'detail'],
    tokenize: getIndexTerms,
    searchOptions: { tokenize: (term) => [term], boost: { label: 4 } },
  });

  function rankMatches(matches: IndexMatch[], query: RankingKeys): SearchResult[] {
    return matches
      .flatMap((match) => {
        const entry = entries.get(String(match.id));
        if (entry === undefined) {
          return [];
        }
        const tier = getMatchTier(entry, query, match);
        return { result: entry.result, tier, score: match.score * KIND_WEIGHTS[entry.result.kind] };
      })
      .sort((left, right) => right.tier - left.tier || right.score - left.score)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ result }) => result);
  }

  function deleteEntry(id: string): void {
    const entry = entries.get(id);
    if (entry !== undefined) {
      index.remove({ ...entry.result, id });
      entries.delete(id);
    }
  }

  function setEntry(id: string, result: SearchResult): void {
    deleteEntry(id);
    index.add({ ...result, id });
    entries.set(id, { result, ...getRankingKeys(result.label, getKeywords(result.label), result.detail) });
  }

  function search(query: string): SearchResult[] {
    for (const keywords of getKeywordVariants(query)) {
      for (const isFuzzy of [false, true]) {
        const matches = index.search(buildQuery(keywords, isFuzzy));
        if (matches.length > 0) {
          return rankMatches(matches, getRankingKeys(query, keywords));
        }
      }
    }
    return [];
  }

  return { setEntry, deleteEntry, search };
}
