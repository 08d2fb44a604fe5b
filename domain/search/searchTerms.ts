import { cityConfig } from '../cityConfig';
import { normalizeText } from './normalizeText';

const TERM_SEPARATOR = /[\s!-/:-@[-`{-~«»°\u2010-\u2027]+/;

/** A hyphenated or elided word, such as "mont-blanc" or "mcdonald's". */
const COMPOUND_WORD = /[a-z]+(?:['-][a-z]+)+/g;

const ABBREVIATIONS = new Map([
  ['av', 'avenue'],
  ['ave', 'avenue'],
  ['bd', 'boulevard'],
  ['bld', 'boulevard'],
  ['blvd', 'boulevard'],
  ['bvd', 'boulevard'],
  ['ch', 'chemin'],
  ['dr', 'docteur'],
  ['gd', 'grand'],
  ['imp', 'impasse'],
  ['pl', 'place'],
  ['prom', 'promenade'],
  ['rte', 'route'],
  ['sq', 'square'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

const STOP_WORDS = new Set('a au aux bis d de des du en et l la le les no s ter'.split(' '));

const STREET_TYPES = new Set(['avenue', 'boulevard', 'chemin', 'place', 'quai', 'route', 'rue']);

const CITY_TERM = normalizeText(cityConfig.name);

export function expandAbbreviation(term: string): string {
  return ABBREVIATIONS.get(term) ?? term;
}

export function splitTerms(text: string): string[] {
  return normalizeText(text).split(TERM_SEPARATOR).filter(Boolean);
}

export function isNumberTerm(term: string): boolean {
  return /^\d+(?:[a-z]|bis|ter)?$/.test(term);
}

/** Drops stop words and numbers, which a match does not require, unless no other term remains. */
export function getKeywords(text: string): string[] {
  const terms = splitTerms(text);
  const keywords = terms.filter((term) => !STOP_WORDS.has(term) && !isNumberTerm(term));
  return keywords.length > 0 ? keywords : terms;
}

/** Includes each compound word without its separators, so that "montblanc" finds "Mont-Blanc". */
export function getIndexTerms(text: string): string[] {
  const compoundWords = normalizeText(text).match(COMPOUND_WORD) ?? [];
  return [
    ...splitTerms(text).map(expandAbbreviation),
    ...compoundWords.filter((word) => !/^[dl]'[a-z]+$/.test(word)).map((word) => word.replace(/['-]/g, '')),
  ];
}

/** Returns the keywords of `query`, then without its locality, then also without its street type. */
export function getKeywordVariants(query: string): string[][] {
  const withoutPostcode = query.replace(/([a-z].*?)\s\d{4,5}\b.*$/i, '$1');
  const withoutLocality = getKeywords(withoutPostcode.replace(/([a-z].*?),.*$/i, '$1')).filter(
    (term) => term !== CITY_TERM,
  );
  const withoutStreetType = withoutLocality.filter((term) => !STREET_TYPES.has(expandAbbreviation(term)));
  return [getKeywords(query), withoutLocality, withoutStreetType].filter(
    (keywords, index, variants) => keywords.length > 0 && keywords.length !== variants[index - 1]?.length,
  );
}
