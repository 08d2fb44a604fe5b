import { articles } from '../../../content/articles';
import { convertToMarkdown } from './convertToMarkdown';
import { renderMarkdown } from './renderMarkdown';

describe('a round trip through Markdown', () => {
  it.each(articles)('leaves the article $id unchanged', ({ body }) => {
    expect(renderMarkdown(convertToMarkdown(body))).toBe(body);
  });

  it.each([
    '<p>1. pas une liste, *ni* du [gras](non) # _ici_</p>',
    '<p>Ligne<br />suivante, <em>en italique</em></p>',
    '<p>Moins de &lt;b&gt; 10 kg &amp; plus, ou &amp;lt;</p>',
    '<h3>Sous-titre</h3>',
    '<p><a href="tel:145">145</a> ou <a href="https://example.org/a_(b)?c=1&amp;d=2">le site</a></p>',
    '<ol>\n<li>Un<ul>\n<li>Deux</li>\n</ul>\n</li>\n<li>Trois</li>\n</ol>',
  ])('leaves %j unchanged', (html) => {
    expect(renderMarkdown(convertToMarkdown(html))).toBe(html);
  });
});

describe('renderMarkdown', () => {
  it('keeps typed HTML as text', () => {
    expect(renderMarkdown('<script>run()</script>')).toBe('<p>&lt;script&gt;run()&lt;/script&gt;</p>');
  });

  it('removes the address of a link with a forbidden scheme', () => {
    expect(renderMarkdown('[ici](javascript:run())')).toBe('<p><a>ici</a></p>');
  });

  it('maps every heading level to one of the two that the app renders', () => {
    expect(renderMarkdown('# Un\n#### Deux')).toBe('<h2>Un</h2>\n<h3>Deux</h3>');
  });
});
