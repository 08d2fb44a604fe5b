import { act, screen } from 'expo-router/testing-library';
import { FirebaseError } from 'firebase/app';

import { redeemMagicLinkContract, requestMagicLinkContract } from '@domain/accounts/accountContracts';

import { requireAccount } from '@/hooks/account/requireAccount';
import {
  authenticateWithPassword,
  registerCredentials,
  requestPasswordReset,
  requestVerificationEmail,
} from '@/services/backend/authentication';
import { useSessionStore } from '@/stores/session';

import { NETWORK_ERROR, stubAccount } from '../../../testing/app/fakeAccounts';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER, typeText } from '../../../testing/app/renderApp';

jest.mock('@/services/backend/authentication');
jest.mock('@/services/backend/userProfiles');
jest.mock('@/services/dogs/dogRecords', () => ({ fetchDogs: async () => [] }));

const TOKEN = 'a'.repeat(64);

async function submitCredentials(email = 'camille@example.org') {
  await typeText('Adresse e-mail', email);
  await typeText('Mot de passe', 'long-password');
  await press('Me connecter');
}

async function startAccountAction() {
  const action = jest.fn();
  await renderApp('/legal/credits');
  act(() => requireAccount(action));
  await advanceTime();
  return action;
}

async function submitProfile() {
  await typeText('Prénom ou pseudo', 'Noa');
  await press(/J’accepte/, 'checkbox');
  await press('Terminer');
}

beforeEach(() => {
  stubAccount();
});

describe('password sign-in', () => {
  it('returns to the original screen and resumes the interrupted action', async () => {
    const action = await startAccountAction();

    await submitCredentials();

    expect(screen).toHavePathname('/legal/credits');
    expect(action).toHaveBeenCalledTimes(1);
  });

  it('opens the dog editor for a guest who asked to create a profile and has no dog', async () => {
    await renderApp('/friends');
    await press('Créer son profil');

    await submitCredentials();
    await advanceTime();

    expect(screen).toHavePathname('/dogs/new');
  });

  it('drops the interrupted action when the guest leaves', async () => {
    await startAccountAction();

    await press('Retour');

    expect(useSessionStore.getState().interruptedAction).toBeNull();
  });

  it('normalizes the address', async () => {
    await renderApp('/sign-in');

    await submitCredentials(' Camille@Example.org ');

    expect(authenticateWithPassword.mock.lastCall[1].email).toBe('camille@example.org');
  });

  it.each(['invalid-credential', 'wrong-password', 'user-not-found'])(
    'shows one message for %s',
    async (code) => {
      authenticateWithPassword.mockRejectedValueOnce(new FirebaseError(`auth/${code}`, code));
      await renderApp('/sign-in');

      await submitCredentials();

      expect(screen.getByRole('alert')).toHaveTextContent(/Adresse ou mot de passe incorrect/);
    },
  );

  it('retries with the typed values after a network failure', async () => {
    authenticateWithPassword.mockRejectedValueOnce(NETWORK_ERROR);
    await renderApp('/sign-in');
    await submitCredentials();

    await press('Réessayer');

    expect(useSessionStore.getState().user).toEqual(TEST_USER);
  });

  it('asks for a name after an interrupted sign-up, then resumes the action', async () => {
    stubAccount({ hasProfile: false });
    const action = await startAccountAction();
    await submitCredentials();

    await submitProfile();

    expect(screen).toHavePathname('/legal/credits');
    expect(action).toHaveBeenCalledTimes(1);
  });

  it('opens on the name step when the profile was found missing at launch', async () => {
    stubAccount({ hasProfile: false, isAuthenticated: true });
    useSessionStore.setState({ isProfileMissing: true });

    await startAccountAction();

    expect(screen).toHavePathname('/complete-profile');
  });

  it('carries the typed address to the password reset', async () => {
    await renderApp('/sign-in');
    await typeText('Adresse e-mail', 'camille@example.org');
    await press(/Mot de passe oublié/, 'link');

    await press('Envoyer le lien');

    expect(requestPasswordReset.mock.lastCall[1]).toBe('camille@example.org');
  });
});

describe('sign-up', () => {
  beforeEach(async () => {
    stubAccount({ hasProfile: false, isEmailVerified: false });
    await renderApp('/account');
    await press('Créer un compte');
    await typeText('Prénom ou pseudo', 'Noa');
    await typeText('Adresse e-mail', 'noa@example.org');
    await typeText('Mot de passe', 'long-password');
  });

  it('requires the terms', async () => {
    await press('Créer mon compte');

    expect(screen.getByRole('alert')).toHaveTextContent('Acceptez les conditions pour continuer.');
    expect(registerCredentials).not.toHaveBeenCalled();
  });

  it('signs in and asks to verify the address', async () => {
    await press(/J’accepte/, 'checkbox');

    await press('Créer mon compte');

    expect(screen.getByText('Confirmez votre adresse')).toBeOnTheScreen();
    expect(requestVerificationEmail).toHaveBeenCalledTimes(1);
  });

  it('asks before discarding the form', async () => {
    await press('Retour');

    expect(screen.getByText(/Abandonner les modifications/)).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  it('resumes the interrupted action from a pasted link', async () => {
    stubCallable(requestMagicLinkContract, () => ({}));
    stubCallable(redeemMagicLinkContract, () => ({ customToken: 'token', wasPasswordRevoked: false }));
    const action = await startAccountAction();
    await typeText('Adresse e-mail', 'camille@example.org');
    await press('Recevoir un lien par e-mail');
    await press('Envoyer le lien');
    await press('Coller le lien reçu');
    await typeText('Lien de connexion', `https://example.org/openMagicLink?token=${TOKEN}`);

    await press('Continuer');
    await advanceTime();

    expect(screen).toHavePathname('/legal/credits');
    expect(action).toHaveBeenCalledTimes(1);
  });
});
