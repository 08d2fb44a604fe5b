import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { queryClient } from '@/services/queryClient';

import { press, renderApp } from '../../../testing/app/renderApp';
import { buildArticle } from '../../../testing/contentRecords';

const POUND = buildArticle({
  id: 'pound',
  section: 'emergency',
  title: 'Chien perdu',
  summary: 'Fourrière',
  body: '<p>Appelez vite.</p>',
  phone: '+41 22 546 59 77',
});
const BEACHES = buildArticle({
  id: 'plages-et-baignade',
  title: 'Plages et baignade',
  body: '<p>Fermées.</p>',
  order: 20,
});
const content = { infoArticles: [BEACHES, POUND, buildArticle()] };

it('dials the stored number from the tab, where it shows in Swiss format', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/info', { content });

  await press('Appeler : Chien perdu, 022 546 59 77');

  expect(openUrl).toHaveBeenCalledWith('tel:+41225465977');
});

it('lists the articles of a section in order', async () => {
  await renderApp('/info', { content });

  await press(/Lois et règlements/);

  expect(
    screen.getAllByText(/^(La laisse|Plages et baignade|Chien perdu)$/).map(({ props }) => props.children),
  ).toEqual(['La laisse', 'Plages et baignade']);
});

it('shows an article with its source and date', async () => {
  await renderApp('/info/laws', { content });

  await press(/La laisse/);

  expect(screen.getByText('Elle est obligatoire sur les quais.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Source : ge\.ch/ })).toBeOnTheScreen();
  expect(screen.getByText('Mis à jour le 10 janvier 2027')).toBeOnTheScreen();
});

it('finds an article by a word of its body', async () => {
  await renderApp('/info', { content });

  fireEvent.changeText(screen.getByLabelText('Chercher un sujet'), 'quais');

  expect(screen.getByText('1 article')).toBeOnTheScreen();
  expect(screen.getByText('La laisse')).toBeOnTheScreen();
});

it('has the articles offline after a launch that never opened the tab', async () => {
  await renderApp('/', { content });
  screen.unmount();
  queryClient.clear();

  await renderApp('/info', { isOnline: false });

  expect(screen.getByText('Fourrière · 022 546 59 77')).toBeOnTheScreen();
});

it('asks for a connection when the first launch is offline', async () => {
  await renderApp('/info', { content, isOnline: false });

  expect(screen.getByText('Connexion nécessaire')).toBeOnTheScreen();
});

it('says that there is nothing to read before any article is published', async () => {
  await renderApp('/info');

  expect(screen.getByText('Rien à lire pour l’instant')).toBeOnTheScreen();
});

it('links the list of beaches to the article on the ban', async () => {
  await renderApp('/', { content });
  await press('Liste');
  await press('Plages', 'checkbox');

  await press(/Plages publiques interdites/);

  expect(screen.getByRole('heading', { name: 'Plages et baignade' })).toBeOnTheScreen();
});
