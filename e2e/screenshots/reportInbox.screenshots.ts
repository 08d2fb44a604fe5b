import { closeReportContract, listReportsContract } from '../../domain/editor/editorContracts';
import { createUser, openAppAs } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_TEXT = 'Le profil vante une boutique de croquettes dans chaque champ. '.repeat(9).slice(0, 500);
const PHOTO_PATH = `servePhoto/${'a'.repeat(20)}`;
const OWNER_NAME = 'Marie-Charlotte de la Rive-Saint-Georges';

const DOGS = [
  ['Archibald des Hauts de Cologny', 'Cavalier King Charles'],
  ['Pixel', 'Beagle'],
  ['Nala', 'Golden retriever'],
  ['Oslo', 'Bouvier bernois'],
  ['Yuki', 'Shiba inu'],
].map(([name, breed], index) => ({ id: `owner_${index}`, name, breed, photoUrl: null }));

async function openInbox(device) {
  await openAppAs(device, await createUser({ isEditor: true }), '/editor/reports');
}

/** The list is intercepted, so that the seeded reports of the other screenshots stay unchanged. */
async function openInboxWith(device, ...drafts) {
  const reports = drafts.map(({ subject, ...draft }, index) => ({
    id: `report-${index}`,
    createdAt: Date.now(),
    message: '',
    proposedPolicy: null,
    subject: subject && { detail: '', isHidden: false, ...subject },
    ...draft,
  }));
  await device.page.route(`**/${listReportsContract.name}`, (route) =>
    route.fulfill({ json: { result: { reports, totalCount: reports.length } } }),
  );
  await openInbox(device);
}

test('captures seeded reports', async ({ page, device }) => {
  await openInbox(device);
  await expect(page.getByRole('button', { name: 'Masquer l’avis' })).toBeVisible();
  await captureScreen(page, 'editor-reports');
  await page.getByRole('button', { name: 'Appliquer cet accueil' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-reports-policy');
});

test('captures report on a dog', async ({ page, device }) => {
  const subject = { name: 'Pixel', ownerName: 'Léo', dogs: [{ ...DOGS[1], photoUrl: PHOTO_PATH }] };
  await page.route(`**/${PHOTO_PATH}`, (route) =>
    route.fulfill({ path: 'assets/illustrations/dog-terrier.webp' }),
  );
  await page.route(`**/${closeReportContract.name}`, (route) => route.abort());
  await openInboxWith(
    device,
    { subjectType: 'dog', subjectId: 'owner_1', reason: 'fakeProfile', subject },
    { subjectType: 'dog', subjectId: 'gone_0', reason: 'spam', subject: null },
  );
  await captureWithText(page, 'Faux profil', 'editor-reports-dog');
  await page.getByRole('button', { name: 'Masquer le chien' }).click();
  await page.getByRole('button', { name: 'Masquer', exact: true }).click();
  await captureWithText(page, 'Cabot ne répond pas', 'editor-reports-failed');
});

test('captures report on a user with five dogs', async ({ page, device }) => {
  const subject = { name: OWNER_NAME, dogs: DOGS };
  await openInboxWith(device, {
    subjectType: 'user',
    subjectId: 'owner',
    reason: 'offensive',
    message: LONG_TEXT,
    subject,
  });
  await captureWithText(page, OWNER_NAME, 'editor-reports-user');
  await page.getByRole('button', { name: 'Traité' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-reports-user-message');
});

test('captures empty inbox', async ({ page, device }) => {
  await openInboxWith(device);
  await captureWithText(page, 'Tout est en ordre', 'editor-reports-empty');
});

test('captures inbox loading, then failed', async ({ page, device }) => {
  const listRoute = new Promise((resolve) => void page.route(`**/${listReportsContract.name}`, resolve));
  await openInbox(device);
  await captureWithText(page, 'Signalements', 'editor-reports-loading');
  await (await listRoute).abort();
  await captureWithText(page, 'Réessayer', 'editor-reports-error');
});
