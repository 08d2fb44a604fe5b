import { createUser, openAppAs } from '../support/accounts';
import { captureWithText } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressLastButton } from '../support/pressLastButton';

/** Returns the stored sync queue of `userId`, with one report for each of `placeNames`. */
function buildQueueStorage(userId, placeNames) {
  const entries = placeNames.map((subjectName, index) => {
    const report = {
      subjectType: 'place',
      subjectId: `place-${index}`,
      reason: 'closed',
      message: '',
      proposedPolicy: null,
    };
    return [
      `cabot/syncQueue/v1/${userId}/${index + 1}`,
      { createdAt: Date.now(), type: 'sendReport', payload: { subjectName, report } },
    ];
  });
  return Object.fromEntries(entries);
}

test('captures unknown link', async ({ page, device }) => {
  await device.openApp('/unknown');
  await captureWithText(page, 'Fausse piste', 'not-found');
});

test('captures crash', async ({ page, device }) => {
  // The place screen formats its rating, so a failing number formatter makes it throw.
  await page.addInitScript(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
  });
  await device.openApp('/places/le-comptoir-des-tilleuls');
  // The development server would cover the screen with its error overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important; }' });
  await captureWithText(page, /^Cet écran n’a pas pu s’afficher/, 'crash');
});

test('captures pending changes', async ({ page, device }) => {
  const user = await createUser();
  const placeNames = [
    'Chez Marguerite',
    'Buvette du Jardin botanique et de la Perle du Lac',
    'Parc La Grange',
  ];
  await openAppAs(device, user, '/account/pending', {
    device: { isOffline: true },
    storage: buildQueueStorage(user.userId, placeNames),
  });
  await captureWithText(page, 'Sera synchronisé', 'sync-pending');
  await page.route('**/submitReport', (route) => route.abort());
  await device.setOffline(false);
  await captureWithText(page, 'Réessayer', 'sync-stalled');
  await pressLastButton(page, /^Abandonner/);
  await captureWithText(page, 'Le garder', 'sync-discard');
});

test('captures no pending change', async ({ page, device }) => {
  await openAppAs(device, await createUser(), '/account/pending');
  await captureWithText(page, 'Tout est à jour', 'sync-empty');
});
