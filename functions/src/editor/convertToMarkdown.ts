import TurndownService from 'turndown';

class MarkdownConverter extends TurndownService {
  /** Also escapes text that reads as an HTML entity, which Markdown would decode. */
  override escape(text: string): string {
    return super.escape(text).replace(/&(?=#?\w+;)/g, '\\&');
  }
}

const converter = new MarkdownConverter({ headingStyle: 'atx', bulletListMarker: '-', emDelimiter: '*' });

export function convertToMarkdown(html: string): string {
  // Turndown pads list markers to four columns, and the editor's toolbar writes them with one space.
  return converter.turndown(html).replace(/^(-|\d+\.) +/gm, '$1 ');
}
