import { normalizeText } from './normalizeText';

it.each([
  ['Pâquis', 'paquis'],
  ['VANDŒUVRES', 'vandoeuvres'],
  ['  Avenue  d’Aïre ', "avenue d'aire"],
])('folds "%s" to "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
