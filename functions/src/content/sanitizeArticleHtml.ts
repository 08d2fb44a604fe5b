import sanitizeHtml from 'sanitize-html';

import { ARTICLE_LINK_SCHEMES, ARTICLE_TAGS } from '../../../domain/articles/articleMarkup';

const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: ARTICLE_TAGS,
  allowedAttributes: { a: ['href'] },
  allowedSchemes: ARTICLE_LINK_SCHEMES,
  allowProtocolRelative: false,
  transformTags: { h1: 'h2', b: 'strong', i: 'em' },
};

/** Keeps only the markup that the app renders. */
export function sanitizeArticleHtml(html: string): string {
  return sanitizeHtml(html, OPTIONS).trim();
}
