import { en } from './en';
import { fr } from './fr';
import { translate } from './translate';

function flattenCatalogue(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );
}

it('has the same keys and placeholders in English as in French', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(fr));
});

it('uses typographic apostrophes in French', () => {
  expect(flattenCatalogue(fr).filter(([, text]) => text.includes("'"))).toEqual([]);
});

it('uses no breakable space before French double punctuation', () => {
  expect(flattenCatalogue(fr).filter(([, text]) => / ([:?!»]|%(?!\{))/.test(text))).toEqual([]);
});

it('uses the French singular for zero', () => {
  expect(translate('map.placesHere', { count: 0 })).toBe('0 lieu ici');
});
