import type { InfoArticleFields } from '../../../../domain/articles/infoArticle';
import { sanitizeArticleHtml } from '../../content/sanitizeArticleHtml';
import { type MappedRow, readLine, readText, readValue } from '../columns/mappedRow';
import { ImportError } from '../importError';
import { parseArticleSection, readCategory } from '../values/categories';
import { createEnumParser, parseNumber, parsePhone, parseUrl } from '../values/scalarValues';

/** The sanitiser's time is quadratic in the depth of the markup. */
const MAX_UNSANITIZED_LENGTH = 50_000;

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

function readBody(row: MappedRow): string {
  const text = readText(row, 'body') ?? '';
  if (text.length > MAX_UNSANITIZED_LENGTH) {
    throw new ImportError('tooLong', { field: 'body', value: text });
  }
  return sanitizeArticleHtml(toHtml(text));
}

export function readArticle(row: MappedRow): Partial<InfoArticleFields> {
  return {
    section: readCategory(row, parseArticleSection),
    title: readLine(row, 'title'),
    summary: readLine(row, 'summary'),
    body: readBody(row),
    phone: readValue(row, 'phone', parsePhone),
    order: readValue(row, 'order', parseNumber) ?? undefined,
    locale: readValue(row, 'locale', parseLocale) ?? undefined,
    sourceUrl: readValue(row, 'sourceUrl', parseUrl),
  };
}
