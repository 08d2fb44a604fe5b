import type { SearchResult as IndexMatch } from 'minisearch';

import { getDistanceMeters } from '../geo/coordinates';
import type { SearchResult } from './searchAddressContract';
import { expandAbbreviation, getKeywords, isNumberTerm, splitLocality, splitTerms } from './searchTerms';

const MAX_RESULT_COUNT = 8;
const SAME_SITE_RADIUS_METERS = 1000;

const KIND_WEIGHTS: Record<SearchResult['kind'], number> = {
  commune: 1.5,
  district: 1.5,
  place: 1.1,
  street: 1,
};

/** The forms in which an entry and a query are compared. */
interface PhraseKeys {
  phrase: string;
  keywordPhrase: string;
}

export interface RankedEntry extends PhraseKeys {
  result: SearchResult;
  terms: string[];
}

interface QueryKeys extends PhraseKeys {
  houseNumbers: string[];
  localityTerms: string[];
}

function getPhraseKeys(text: string, keywords: string[]): PhraseKeys {
  return {
    phrase: splitTerms(text).map(expandAbbreviation).join(' '),
    keywordPhrase: keywords.map(expandAbbreviation).join(' '),
  };
}

export function getEntryKeys({ label, detail }: SearchResult): Omit<RankedEntry, 'result'> {
  return {
    ...getPhraseKeys(label, getKeywords(label)),
    terms: splitTerms(`${label} ${detail}`).map(expandAbbreviation),
  };
}

function getQueryKeys(query: string, keywords: string[]): QueryKeys {
  return {
    ...getPhraseKeys(query, keywords),
    houseNumbers: splitTerms(query).filter((term) => isNumberTerm(term) && !/^\d{4}/.test(term)),
    localityTerms: getKeywords(splitLocality(query).locality),
  };
}

/** Each criterion outweighs all the following ones together. */
function getMatchTier(entry: RankedEntry, query: QueryKeys, { match }: IndexMatch): number {
  const criteria = [
    entry.phrase === query.phrase,
    entry.keywordPhrase === query.keywordPhrase,
    query.houseNumbers.some((term) => entry.terms.includes(term)),
    query.localityTerms.some((term) => entry.terms.includes(term)),
    entry.phrase.startsWith(query.phrase),
    Object.values(match).every((fields) => fields.includes('label')),
  ];
  return criteria.reduce((tier, isMet) => tier * 2 + Number(isMet), 0);
}

/** The street register also names parks and beaches. */
function isStreetOfPlace(street: RankedEntry, place: RankedEntry): boolean {
  return (
    street.result.kind === 'street' &&
    place.result.kind === 'place' &&
    street.keywordPhrase === place.keywordPhrase &&
    getDistanceMeters(street.result, place.result) <= SAME_SITE_RADIUS_METERS
  );
}

/** Returns the best of the `matches` that `keywords`, taken from `query`, have found. */
export function rankMatches(
  matches: IndexMatch[],
  entries: ReadonlyMap<string, RankedEntry>,
  query: string,
  keywords: string[],
): SearchResult[] {
  const queryKeys = getQueryKeys(query, keywords);
  const candidates = matches
    .flatMap((match) => {
      const entry = entries.get(String(match.id));
      return entry === undefined
        ? []
        : {
            entry,
            tier: getMatchTier(entry, queryKeys, match),
            score: match.score * KIND_WEIGHTS[entry.result.kind],
          };
    })
    .sort((left, right) => right.tier - left.tier || right.score - left.score)
    .slice(0, 2 * MAX_RESULT_COUNT)
    .map(({ entry }) => entry);
  return candidates
    .filter((entry) => !candidates.some((other) => isStreetOfPlace(entry, other)))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ result }) => result);
}
