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

/** After a word: a comma, a postcode, or the city's name at the end, unless it is part of "rue de Genève". */
const LOCALITY_START = new RegExp(
  `^(.*?\\b[a-z]{3}.*?)(?:,| \\d{4,5}\\b|(?<! de) ${normalizeText(cityConfig.name)}$)`,
);

export function expandAbbreviation(term: string): string {
  return ABBREVIATIONS.get(term) ?? term;
}

export function isStreetType(term: string): boolean {
  return STREET_TYPES.has(expandAbbreviation(term));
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

/** Returns the keywords of `text`, then the same without their street type, which users often mistake. */
export function getKeywordVariants(text: string): string[][] {
  const keywords = getKeywords(text);
  const nameKeywords = keywords.filter((term) => !isStreetType(term));
  const variants = nameKeywords.length < keywords.length ? [keywords, nameKeywords] : [keywords];
  return variants.filter(({ length }) => length > 0);
}

/** Splits "Rue du Rhône 12, 1204 Genève" into what a result must match and the locality, which only ranks it. */
export function splitLocality(query: string): { subject: string; locality: string } {
  const text = normalizeText(query);
  const [, subject = text] = LOCALITY_START.exec(text) ?? [];
  return { subject, locality: text.slice(subject.length) };
}
