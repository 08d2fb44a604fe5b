import { sanitizeArticleHtml } from './sanitizeArticleHtml';

it('keeps headings, emphasis, lists and links', () => {
  const html = '<h2>A</h2><p><strong>B</strong> <a href="tel:117">C</a></p><ol><li><em>D</em></li></ol>';

  expect(sanitizeArticleHtml(html)).toBe(html);
});

it.each([
  ['<p>A</p><script>alert(1)</script>', '<p>A</p>'],
  ['<p onclick="alert(1)" style="color:red">A</p>', '<p>A</p>'],
  ['<a href="javascript:alert(1)">A</a>', '<a>A</a>'],
  ['<a href="//example.org">A</a>', '<a>A</a>'],
  ['<img src="https://example.org/a.png"><b>A</b>', '<strong>A</strong>'],
])('reduces %s to %s', (html, expected) => {
  expect(sanitizeArticleHtml(html)).toBe(expected);
});
