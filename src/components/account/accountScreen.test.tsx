import { act, screen } from 'expo-router/testing-library';

import { deleteAccountContract, exportAccountDataContract } from '@domain/accounts/accountContracts';
import { DEFAULT_ALERT_SETTINGS } from '@domain/alerts/alertSettings';

import { requestVerificationEmail } from '@/services/backend/authentication';
import { updateProfile } from '@/services/backend/userProfiles';
import { queryClient } from '@/services/queryClient';
import { writeAlertSettings } from '@/services/zoneAlerts/storedAlertSettings';
import { getUserQueryKey, useSessionStore } from '@/stores/session';
import { enqueueAction, useSyncQueueStore } from '@/stores/syncQueue';

import { NETWORK_ERROR, stubAccount } from '../../../testing/app/fakeAccounts';
import { stubCallable } from '../../../testing/app/fakeServer';
import {
  advanceTime,
  press,
  pressTwice,
  renderApp,
  TEST_USER,
  typeText,
} from '../../../testing/app/renderApp';

jest.mock('@/services/backend/authentication');
jest.mock('@/services/backend/userProfiles');
jest.mock('@/services/dogs/dogRecords', () => ({ fetchDogs: async () => [] }));

let server;

beforeEach(() => {
  server = stubAccount({ isAuthenticated: true });
});

function renderAccount() {
  return renderApp('/account', { user: TEST_USER });
}

async function renderWithPendingItem() {
  await renderAccount();
  await act(() =>
    enqueueAction({
      type: 'deleteRating',
      payload: { placeId: 'cafe', placeName: 'Café', predictedCounters: { ratingSum: 0, ratingCount: 0 } },
    }),
  );
  await advanceTime();
}

async function submitName(displayName) {
  await press('Modifier');
  await typeText('Prénom ou pseudo', displayName);
  await press('Enregistrer');
}

async function confirmDeletion() {
  await press('Supprimer mon compte');
  await press('Supprimer définitivement');
}

it('shows a guest the settings without the account actions', async () => {
  await renderApp('/account');

  expect(screen.getByRole('button', { name: /Langue/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Supprimer mon compte' })).toBeNull();
});

it('shows the new name after a rename', async () => {
  await renderAccount();

  await submitName(' Cam ');

  expect(screen.getByRole('heading', { name: 'Cam' })).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  updateProfile.mockRejectedValueOnce(NETWORK_ERROR);
  await renderAccount();

  await submitName('Cam');

  expect(screen.getByLabelText('Prénom ou pseudo')).toHaveDisplayValue('Cam');
});

it('copies the alert switch of the device to the profile', async () => {
  await writeAlertSettings({ ...DEFAULT_ALERT_SETTINGS, isEnabled: false });
  useSessionStore.setState({ profileAlertsEnabled: true });

  await renderAccount();

  expect(server.profile.alertsEnabled).toBe(false);
});

it('shares the export as a JSON file', async () => {
  stubCallable(exportAccountDataContract, () => ({ ratings: [] }));
  const { shareFile } = await renderAccount();

  await press('Exporter mes données');

  expect(shareFile).toHaveBeenCalledWith({
    fileName: 'cabot-mes-donnees.json',
    mimeType: 'application/json',
    content: '{\n  "ratings": []\n}',
  });
});

it('deletes the export of an earlier launch', async () => {
  const { deleteSharedFile } = await renderAccount();

  expect(deleteSharedFile).toHaveBeenCalledWith('cabot-mes-donnees.json');
});

it('sends one verification e-mail for a double tap', async () => {
  requestVerificationEmail.mockClear();
  useSessionStore.setState({ isEmailUnverified: true });
  await renderAccount();

  await pressTwice(/Confirmez votre adresse/);

  expect(requestVerificationEmail).toHaveBeenCalledTimes(1);
});

describe('sign-out', () => {
  it('deletes the export', async () => {
    const { deleteSharedFile } = await renderAccount();
    deleteSharedFile.mockClear();

    await press('Se déconnecter');
    await press('Me déconnecter');

    expect(deleteSharedFile).toHaveBeenCalledWith('cabot-mes-donnees.json');
  });

  it('removes the queries of the user', async () => {
    await renderAccount();
    queryClient.setQueryData(getUserQueryKey('camille', 'example'), 'private');

    await press('Se déconnecter');
    await press('Me déconnecter');

    expect(queryClient.getQueryData(getUserQueryKey('camille', 'example'))).toBeUndefined();
  });

  it('warns about pending items', async () => {
    await renderWithPendingItem();

    await press('Se déconnecter');

    expect(screen.getByText(/1 envoi est encore en attente/)).toBeOnTheScreen();
  });

  it('keeps pending items for their user', async () => {
    await renderWithPendingItem();

    await press('Se déconnecter');
    await press('Me déconnecter');

    expect(useSyncQueueStore.getState().items).toMatchObject([{ userId: 'camille' }]);
  });
});

describe('deletion', () => {
  it('deletes the export', async () => {
    stubCallable(deleteAccountContract, () => ({}));
    const { deleteSharedFile } = await renderAccount();
    deleteSharedFile.mockClear();

    await confirmDeletion();

    expect(deleteSharedFile).toHaveBeenCalledWith('cabot-mes-donnees.json');
  });

  it('signs out and discards pending items', async () => {
    stubCallable(deleteAccountContract, () => ({}));
    await renderWithPendingItem();

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Se connecter' })).toBeOnTheScreen();
    expect(useSyncQueueStore.getState().items).toEqual([]);
  });

  it('keeps the session when the server is unreachable', async () => {
    await renderAccount();

    await confirmDeletion();

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
    expect(useSessionStore.getState().user).toEqual(TEST_USER);
  });
});
