import { screen } from 'expo-router/testing-library';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { redeemMagicLinkContract } from '@domain/accounts/accountContracts';

import { authenticateWithCustomToken } from '@/services/backend/authentication';
import { withTimeout } from '@/services/withTimeout';
import { useSessionStore } from '@/stores/session';

import { NETWORK_ERROR, stubAccount } from '../../../testing/app/fakeAccounts';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, pressTwice, renderApp, TEST_USER } from '../../../testing/app/renderApp';

jest.mock('@/services/backend/authentication');
jest.mock('@/services/backend/userProfiles');
jest.mock('@/services/dogs/dogRecords', () => ({ fetchDogs: async () => [] }));

const TOKEN = 'a'.repeat(64);
const LINK_PATH = `/magic-link?token=${TOKEN}`;
const INVALID_LINK_ERROR = new FunctionsError('failed-precondition', 'refused', {
  reason: 'invalidMagicLink',
});
const TIMEOUT_MS = 1000;

function stubRedemption() {
  return stubCallable(redeemMagicLinkContract, () => ({ customToken: 'token', wasPasswordRevoked: false }));
}

beforeEach(() => {
  stubAccount();
});

it('signs a guest in and opens the map', async () => {
  stubRedemption();

  await renderApp(LINK_PATH);

  expect(useSessionStore.getState().user).toEqual(TEST_USER);
  expect(screen).toHavePathname('/');
});

it('offers a new link for a refused token', async () => {
  stubRedemption().mockRejectedValue(INVALID_LINK_ERROR);
  await renderApp(LINK_PATH);

  await press('Demander un nouveau lien');

  expect(screen).toHavePathname('/request-link');
});

it('retries the same token after a network failure', async () => {
  await renderApp(LINK_PATH);
  const redeem = stubRedemption();

  await press('Réessayer');

  expect(redeem).toHaveBeenCalledWith({ token: TOKEN });
});

it('redeems the token once when a later step is retried', async () => {
  const redeem = stubRedemption();
  authenticateWithCustomToken.mockRejectedValueOnce(NETWORK_ERROR);
  await renderApp(LINK_PATH);

  await press('Réessayer');

  expect(useSessionStore.getState().user).toEqual(TEST_USER);
  expect(redeem).toHaveBeenCalledTimes(1);
});

it('asks a signed-in user before switching accounts', async () => {
  const redeem = stubRedemption();

  await renderApp(LINK_PATH, { user: TEST_USER });

  expect(screen.getByRole('heading', { name: /Changer de compte/ })).toBeOnTheScreen();
  expect(redeem).not.toHaveBeenCalled();
});

it('signs in when the connection returns', async () => {
  stubRedemption();
  const { setOnline } = await renderApp(LINK_PATH, { isOnline: false });

  await setOnline(true);

  expect(useSessionStore.getState().user).toEqual(TEST_USER);
});

it('says that the server does not answer after a timeout', async () => {
  stubRedemption().mockImplementation(() => withTimeout(new Promise(() => undefined), TIMEOUT_MS));
  await renderApp(LINK_PATH);

  await advanceTime(TIMEOUT_MS);

  expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
});

it('offers a new link when a lost response has used the token', async () => {
  stubRedemption()
    .mockRejectedValueOnce(new FunctionsError('internal'))
    .mockRejectedValue(INVALID_LINK_ERROR);
  await renderApp(LINK_PATH);

  await press('Réessayer');

  expect(screen.getByRole('button', { name: 'Demander un nouveau lien' })).toBeOnTheScreen();
});

it('redeems the token once for a double tap on the retry', async () => {
  await renderApp(LINK_PATH);
  const redeem = stubRedemption();

  await pressTwice('Réessayer');

  expect(redeem).toHaveBeenCalledTimes(1);
});

it('redeems the token once for a double tap on the account switch', async () => {
  const redeem = stubRedemption();
  await renderApp(LINK_PATH, { user: TEST_USER });

  await pressTwice('Utiliser ce lien');

  expect(redeem).toHaveBeenCalledTimes(1);
});

it.each([
  ['invalid-custom-token', 'Ce lien n’est plus valable'],
  ['user-disabled', /Ce compte est suspendu/],
])('explains the sign-in error %s', async (code, expectedText) => {
  stubRedemption();
  authenticateWithCustomToken.mockRejectedValueOnce(new FirebaseError(`auth/${code}`, code));

  await renderApp(LINK_PATH);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
