import { buildArticle } from '../../testing/contentRecords';
import { createArticleSearch } from './articleSearch';

const searchArticles = createArticleSearch([
  buildArticle({
    id: 'tag',
    title: 'La médaille',
    summary: '',
    body: '<p>Payez <strong>l’impôt</strong>.</p>',
  }),
  buildArticle({ id: 'tax', title: 'L’impôt', summary: '', body: '<p>La facture arrive en automne.</p>' }),
]);

it.each([
  ['ranks a title above a body, ignoring accents', 'IMPOT', ['tax', 'tag']],
  ['matches a prefix', 'fact', ['tax']],
  ['requires every keyword', 'impôt en automne', ['tax']],
  ['tolerates a typo', 'médaile', ['tag']],
  ['ignores tag names', 'strong', []],
  ['finds nothing for punctuation', '(*', []],
])('%s', (_title, query, expectedIds) => {
  expect(searchArticles(query).map(({ id }) => id)).toEqual(expectedIds);
});
