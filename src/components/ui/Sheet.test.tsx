import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { press, renderApp } from '../../../testing/app/renderApp';

async function openLanguageSheet() {
  await renderApp('/account');
  await press(/^Langue/);
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from screen readers', async () => {
  await openLanguageSheet();

  expect(screen.queryByRole('heading', { name: 'Mon compte' })).toBeNull();
});

it('exposes the screen again once it is closed', async () => {
  await openLanguageSheet();

  await press('Fermer');

  expect(screen.getByRole('heading', { name: 'Mon compte' })).toBeOnTheScreen();
});

it('dismisses the keyboard of the screen behind it', async () => {
  jest.spyOn(Keyboard, 'dismiss');

  await openLanguageSheet();

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

it('closes on the back button of Android', async () => {
  await renderApp('/account');
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
  await press(/^Langue/);

  act(() => void BackHandler.addEventListener.mock.lastCall[1]());

  expect(screen.queryByRole('button', { name: 'Fermer' })).toBeNull();
});
