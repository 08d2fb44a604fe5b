import { act, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { FunctionsError } from 'firebase/functions';

import { acceptQrContract } from '@domain/friends/qrCode';

import { CONNECTION_FAULTS, FAULT_TIMEOUT_MS } from '../../../testing/app/connectionFaults';
import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildNetwork, LEO } from '../../../testing/friendRecords';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: jest.fn(),
}));

const LEO_PAYLOAD = 'dogapp:friend:leo:a1b2';

async function openScanner({
  url = '/friends/scan',
  status = 'granted',
  canAskAgain = false,
  ...options
} = {}) {
  const permission = { status, canAskAgain, granted: status === 'granted' };
  const requestPermission = jest.fn(async () => permission);
  useCameraPermissions.mockReturnValue([permission, requestPermission, async () => permission]);
  return { ...(await renderApp(url, { user: TEST_USER, ...options })), requestPermission };
}

/** Reports `data` five times before the next render, as a camera does. */
async function scanCode(data) {
  const { onBarcodeScanned } = screen.getByTestId('camera', { includeHiddenElements: true }).props;
  act(() => Array.from({ length: 5 }, () => onBarcodeScanned({ data })));
  await advanceTime();
}

function stubRefusal(reason) {
  return stubCallable(acceptQrContract, () => {
    throw new FunctionsError('failed-precondition', '', { reason });
  });
}

it('makes one call for a code reported five times, and shows the new friend', async () => {
  const acceptQr = stubCallable(acceptQrContract, () => ({ friend: LEO }));
  await openScanner();

  await scanCode(LEO_PAYLOAD);

  expect(acceptQr.mock.calls).toEqual([[{ payload: LEO_PAYLOAD }]]);
  expect(screen.getByText('Léo fait maintenant partie de votre réseau.')).toBeOnTheScreen();
});

it.each([
  ['ownCode', 'C’est votre propre code'],
  ['invalidCode', 'Ce code n’est pas valable'],
  ['expiredCode', 'Ce code a expiré'],
  ['alreadyFriends', 'Vous êtes déjà amis'],
  ['blockedByCaller', 'Vous avez bloqué cette personne'],
])('shows one message for the refusal %s', async (reason, title) => {
  const acceptQr = stubRefusal(reason);
  await openScanner();

  await scanCode(LEO_PAYLOAD);

  expect(acceptQr).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('rejects a foreign code without sending it', async () => {
  const acceptQr = stubRefusal('foreignCode');
  await openScanner();

  await scanCode('WIFI:S:Maison;T:WPA;P:example;;');

  expect(acceptQr).not.toHaveBeenCalled();
  expect(screen.getByRole('heading', { name: 'Ce n’est pas un code Cabot' })).toBeOnTheScreen();
});

it('scans again after a refusal', async () => {
  stubCallable(acceptQrContract, () => ({ friend: LEO }));
  await openScanner();
  await scanCode('https://example.org');

  await press('Scanner à nouveau');
  await scanCode(LEO_PAYLOAD);

  expect(screen.getByText('Léo')).toBeOnTheScreen();
});

it('says that a connection is needed offline', async () => {
  await openScanner({ isOnline: false });

  await scanCode(LEO_PAYLOAD);

  expect(screen.getByText('Connexion nécessaire. Réessayez au retour du réseau.')).toBeOnTheScreen();
});

it.each(CONNECTION_FAULTS)('accepts a second scan after a connection that %s', async (_fault, respond) => {
  stubCallable(acceptQrContract, () => ({ friend: LEO })).mockImplementationOnce(respond);
  await openScanner();
  await scanCode(LEO_PAYLOAD);
  await advanceTime(FAULT_TIMEOUT_MS);
  expect(screen.getByText(/^Cabot ne répond pas/)).toBeOnTheScreen();

  await press('Scanner à nouveau');
  await scanCode(LEO_PAYLOAD);

  expect(screen.getByRole('heading', { name: /^Vous voilà amis/ })).toBeOnTheScreen();
});

it('lists the new friend although the response was lost', async () => {
  const network = buildNetwork();
  stubNetwork(() => network);
  stubCallable(acceptQrContract, () => {
    network.friends = [LEO];
    throw new FunctionsError('internal');
  });
  await openScanner({ url: '/friends?section=network' });
  await press('Scanner');
  await scanCode(LEO_PAYLOAD);

  act(() => router.back());
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Léo/ })).toBeOnTheScreen();
});

it('asks again for a denied camera when the system allows it', async () => {
  const { requestPermission } = await openScanner({ status: 'denied', canAskAgain: true });

  await press('Autoriser maintenant');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('asks for the camera only after the explanation', async () => {
  const { requestPermission } = await openScanner({ status: 'undetermined' });
  expect(requestPermission).not.toHaveBeenCalled();

  await press('Continuer');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('links to the settings when the camera is denied', async () => {
  const { openSystemSettings } = await openScanner({ status: 'denied' });

  await press('Ouvrir les réglages');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
