import TurndownService from 'turndown';

const converter = new TurndownService({ headingStyle: 'atx', bulletListMarker: '-', emDelimiter: '*' });

/** Load this module with `await import()`. */
export function convertToMarkdown(html: string): string {
  // Turndown pads list markers to four columns, and the editor's toolbar writes them with one space.
  return converter.turndown(html).replace(/^(-|\d+\.) +/gm, '$1 ');
}
