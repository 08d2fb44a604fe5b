import { infoArticleFieldsSchema } from '../domain/articles/infoArticle';
import { documentIdSchema } from '../domain/records/fields';
import { sanitizeArticleHtml } from '../functions/src/content/sanitizeArticleHtml';
import { articles } from './articles';

function listFailingIds(isValid) {
  return articles.filter((article) => !isValid(article)).map(({ id }) => id);
}

it('holds only valid records', () => {
  const schema = infoArticleFieldsSchema.extend({ id: documentIdSchema });

  expect(listFailingIds((article) => schema.safeParse(article).success)).toEqual([]);
});

it('gives each article its own id', () => {
  expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
});

it('uses only markup that the server keeps', () => {
  expect(listFailingIds(({ body }) => sanitizeArticleHtml(body) === body)).toEqual([]);
});

it('uses French apostrophes and no-break spaces', () => {
  expect(listFailingIds(({ title, summary, body }) => !/'| [:;?!%»]/.test(title + summary + body))).toEqual(
    [],
  );
});

it('lists the vet first among the emergencies', () => {
  expect(articles.find(({ section }) => section === 'emergency')).toMatchObject({
    summary: 'VetUrgences',
    phone: '+41 22 512 24 24',
  });
});

it('dials the displayed number from every link, with +41 unless it is a short number', () => {
  const links = articles.flatMap(({ body }) => [...body.matchAll(/href="tel:([^"]+)">([^<]+)</g)]);

  expect(links.map(([, dialled]) => dialled)).toEqual(
    links.map(([, , displayed]) => displayed.replace(/\s/g, '').replace(/^0/, '+41')),
  );
});
