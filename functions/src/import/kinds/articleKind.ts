import { type InfoArticleFields, infoArticleFieldsSchema } from '../../../../domain/articles/infoArticle';
import { sanitizeArticleHtml } from '../../content/sanitizeArticleHtml';
import { type MappedRow, readLine, readText, readValue } from '../columns/mappedRow';
import { parseArticleSection, readCategory } from '../values/categories';
import { createEnumParser, parseNumber, parsePhone, parseUrl } from '../values/scalarValues';
import { defineContentKind } from './contentKind';

const parseLocale = createEnumParser<InfoArticleFields['locale']>({
  fr: 'fr-CH, fr-FR, français, french',
  en: 'en-GB, en-US, anglais, english',
});

/** Text without a closing tag or a line break tag is plain text, with one paragraph a line. */
function toHtml(text: string): string {
  if (/<(\/[a-z][a-z\d]*|br ?\/?)>/i.test(text)) {
    return text;
  }
  const lines = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').split('\n');
  return lines.map((line) => line.trim() && `<p>${line.trim()}</p>`).join('');
}

function readArticle(row: MappedRow): Partial<InfoArticleFields> {
  return {
    section: readCategory(row, parseArticleSection),
    title: readLine(row, 'title'),
    summary: readLine(row, 'summary'),
    body: sanitizeArticleHtml(toHtml(readText(row, 'body') ?? '')),
    phone: readValue(row, 'phone', parsePhone),
    order: readValue(row, 'order', parseNumber) ?? undefined,
    locale: readValue(row, 'locale', parseLocale) ?? undefined,
    sourceUrl: readValue(row, 'sourceUrl', parseUrl),
  };
}

export const articleKind = defineContentKind<InfoArticleFields>({
  collectionName: 'infoArticles',
  schema: infoArticleFieldsSchema,
  defaults: { summary: '', phone: null, order: 0, locale: 'fr', sourceUrl: null, verifiedAt: null },
  parseRow: (row) => [() => readArticle(row)],
  summarize: ({ title, summary, section, locale }) => ({
    label: title,
    detail: summary,
    qualifier: `${section} ${locale}`,
    area: null,
  }),
});
