import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createQrPayloadContract } from '@domain/friends/qrCode';

import { fetchScannerId } from '@/services/friends/friendRecords';

import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildNetwork, LEO } from '../../../testing/friendRecords';

jest.mock('@/services/friends/friendRecords');

let createPayload;

function openMyQr(options = {}) {
  fetchScannerId.mockReset().mockResolvedValue(null);
  createPayload = stubCallable(createQrPayloadContract, () => ({
    payload: 'dogapp:friend:camille:a1b2',
    expiresAt: Date.now() + 300_000,
  }));
  return renderApp('/friends/qr', { user: TEST_USER, ...options });
}

it('shows the code with its countdown', async () => {
  await openMyQr();

  expect(screen.getByRole('img', { name: 'Votre code QR' })).toBeOnTheScreen();
  expect(screen.getByText('Se renouvelle dans 4:50')).toBeOnTheScreen();
});

it('renews the code once before it expires', async () => {
  await openMyQr();

  await advanceTime(292_000);
  await advanceTime();

  expect(createPayload).toHaveBeenCalledTimes(2);
});

it('hides an expired code that could not be renewed', async () => {
  const { setOnline } = await openMyQr();
  await setOnline(false);

  await advanceTime(301_000);
  await advanceTime();

  expect(screen.queryByRole('img', { name: 'Votre code QR' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Connexion nécessaire' })).toBeOnTheScreen();
});

it('polls every 3 seconds', async () => {
  await openMyQr();

  await advanceTime(9000);

  expect(fetchScannerId).toHaveBeenCalledTimes(4);
});

it('does not poll in the background', async () => {
  await openMyQr();
  act(() => focusManager.setFocused(false));

  await advanceTime(9000);

  expect(fetchScannerId).toHaveBeenCalledTimes(1);
});

it('shows the user who scanned the code, and stops polling', async () => {
  await openMyQr();
  fetchScannerId.mockResolvedValue('leo');
  stubNetwork(() => buildNetwork({ friends: [LEO] }));

  await advanceTime(3000);
  await advanceTime(9000);

  expect(screen.getByText('Léo fait maintenant partie de votre réseau.')).toBeOnTheScreen();
  expect(fetchScannerId).toHaveBeenCalledTimes(2);
});

it('shows a new code on request after a scan', async () => {
  await openMyQr();
  const scannedAt = Date.now();
  fetchScannerId.mockImplementation(async (_backend, _userId, sinceAt) =>
    sinceAt <= scannedAt ? 'leo' : null,
  );
  stubNetwork(() => buildNetwork({ friends: [LEO] }));
  await advanceTime(3000);

  await press('Montrer à nouveau mon code');
  await advanceTime();

  expect(screen.getByRole('img', { name: 'Votre code QR' })).toBeOnTheScreen();
});
