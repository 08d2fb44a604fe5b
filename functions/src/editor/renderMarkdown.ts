import { Marked } from 'marked';

import { sanitizeArticleHtml } from '../content/sanitizeArticleHtml';

function skipToken(): undefined {
  return undefined;
}

/** Syntax whose tag an article cannot hold is left as text, and so is typed HTML. */
const parser = new Marked({
  breaks: true,
  tokenizer: {
    blockquote: skipToken,
    code: skipToken,
    codespan: skipToken,
    def: skipToken,
    del: skipToken,
    fences: skipToken,
    hr: skipToken,
    html: skipToken,
    table: skipToken,
    tag: skipToken,
    url: skipToken,
  },
  renderer: {
    heading({ depth, tokens }) {
      const tag = depth <= 2 ? 'h2' : 'h3';
      return `<${tag}>${this.parser.parseInline(tokens)}</${tag}>\n`;
    },
  },
});

/** Returns sanitised HTML. */
export function renderMarkdown(markdown: string): string {
  return sanitizeArticleHtml(parser.parse(markdown, { async: false }));
}
