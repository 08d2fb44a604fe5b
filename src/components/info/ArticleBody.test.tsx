import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ArticleBody } from './ArticleBody';

it('renders headings, emphasis and lists', () => {
  render(<ArticleBody html="<h2>Qui appeler</h2><ul><li>Un <strong>vétérinaire</strong></li></ul>" />);

  expect(screen.getByRole('header', { name: 'Qui appeler' })).toBeOnTheScreen();
  expect(screen.getByText('vétérinaire')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
});

it.each(['https://www.ge.ch/chiens', 'tel:+41225122424', 'mailto:info@example.org'])('opens %s', (href) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<ArticleBody html={`<p><a href="${href}">Contact</a></p>`} />);

  fireEvent.press(screen.getByRole('link', { name: 'Contact' }));

  expect(openUrl).toHaveBeenCalledWith(href);
});

it.each([
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'data:text/html,x',
  'file:///x',
  '//example.org',
  'cabot://account',
])('renders a link to %s as plain text', (href) => {
  render(<ArticleBody html={`<p><a href="${href}">Contact</a></p>`} />);

  expect(screen.getByText('Contact')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it.each([
  '<script>forbidden()</script>',
  '<style>.forbidden {}</style>',
  '<iframe src="https://example.org">forbidden</iframe>',
  '<img src="https://example.org/forbidden.png" alt="forbidden">',
  '<p style="font-family: forbidden" aria-label="forbidden">Texte</p>',
])('drops %s and keeps the rest', (markup) => {
  render(<ArticleBody html={`${markup}<p>Suite</p>`} />);

  expect(JSON.stringify(screen.toJSON())).not.toContain('forbidden');
  expect(screen.getByText('Suite')).toBeOnTheScreen();
});
