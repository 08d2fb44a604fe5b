import { millisecondsInDay } from 'date-fns/constants';

import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { buildEvent, buildPromotion } from '../../testing/contentRecords';
import { adminFirestore, insertContent } from '../../testing/emulator/admin';
import { openAppAs } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const TABS = ['offers', 'events', 'info'];
const QUERY_URL = '**/documents:runQuery*';
const CAMILLE = { ...TEST_LOGINS.camille, password: TEST_PASSWORD };

async function captureWithVisibleText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

function pressFirstButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

test('captures info', async ({ page, device }) => {
  await device.openApp('/info');
  await captureWithVisibleText(page, 'Vétérinaire d’urgence', 'info');
  await page.getByRole('searchbox').fill('rage');
  await captureWithVisibleText(page, /^\d+ articles$/, 'info-search');
  await page.getByRole('searchbox').fill('xylophone');
  await captureWithVisibleText(page, 'Aucun article trouvé', 'info-search-empty');
  await pressFirstButton(page, 'Effacer');
  await pressFirstButton(page, /^Lois et règlements/);
  await captureWithVisibleText(page, 'Les lieux interdits', 'info-section');
  await page.goto('/articles/chien-perdu-ou-trouve');
  await captureWithVisibleText(page, 'Vous avez perdu votre chien', 'info-article');
  await page.getByText(/^Ces conseils/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'info-article-end');
});

test('captures long texts', async ({ page, device }) => {
  const period = { startsAt: Date.now() - millisecondsInDay, endsAt: Date.now() + millisecondsInDay };
  const title = 'Grande journée intercommunale de découverte des sports canins et de la marche nordique';
  const promotion = buildPromotion({
    ...period,
    title,
    businessName: 'Clinique vétérinaire et centre de physiothérapie de Plan-les-Ouates',
    discountText: 'Bilan à −30 CHF',
    code: 'PHYSIOTHERAPIE-PRINTEMPS-CABOT27',
    isExclusive: true,
  });
  const event = buildEvent({ ...period, title, address: 'Chemin de la Montagne 136, 1224 Chêne-Bougeries' });
  await insertContent('promotions', promotion);
  await insertContent('events', event);

  try {
    await device.openApp('/offers');
    await captureWithVisibleText(page, title, 'offers-long');
    await pressFirstButton(page, title);
    await page.getByRole('button', { name: 'Copier le code' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'offer-long');
    await page.goto('/events');
    await captureWithVisibleText(page, title, 'events-long');
    await page.goto(`/events/${event.id}`);
    await captureWithVisibleText(page, title, 'event-long');
  } finally {
    await adminFirestore.doc(`promotions/${promotion.id}`).delete();
    await adminFirestore.doc(`events/${event.id}`).delete();
  }
});

test('captures loading tabs', async ({ page, device }) => {
  await page.route(QUERY_URL, () => undefined);
  for (const tab of TABS) {
    await device.openApp(`/${tab}`);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, `${tab}-loading`);
  }
});

test('captures empty tabs', async ({ page, device }) => {
  await page.route(QUERY_URL, (route) =>
    route.fulfill({ json: [], headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await device.openApp('/offers');
  await captureWithVisibleText(page, 'Aucune offre pour le moment', 'offers-empty');
  await page.goto('/events');
  await captureWithVisibleText(page, 'Rien à l’agenda', 'events-empty');
  await page.goto('/info');
  await captureWithVisibleText(page, 'Rien à lire pour l’instant', 'info-empty');
});

test('captures unreachable server', async ({ page, device }) => {
  await page.route(QUERY_URL, (route) => route.abort());
  await device.openApp('/events');
  await captureWithVisibleText(page, 'Cabot ne répond pas', 'events-error');
});

test('captures beaches', async ({ page, device }) => {
  await device.openApp();
  await pressFirstButton(page, 'Liste');
  await page.getByRole('checkbox', { name: 'Plages' }).click();
  await captureWithVisibleText(page, 'Plages publiques interdites', 'map-list-beaches');
});

test('captures offers', async ({ page, device }) => {
  await device.openApp('/offers');
  await captureWithVisibleText(page, 'Premier toilettage complet', 'offers');
  await pressFirstButton(page, /Premier toilettage complet/);
  await captureWithVisibleText(page, 'CABOT20', 'offer');
  await page.goto('/offers/friandises-sechees');
  await captureWithVisibleText(page, 'Pas besoin de code', 'offer-without-code');
  await page.goto('/offers/medaille-gravee');
  await captureWithVisibleText(page, 'Cette offre a expiré', 'offer-expired');
  await page.goto('/offers/unknown');
  await captureWithVisibleText(page, 'Offre indisponible', 'offer-missing');
});

test('captures stored offers after a failed refresh', async ({ page, device }) => {
  await device.openApp('/offers');
  await expect(page.getByText('Exclusif').first()).toBeVisible();
  await device.setOffline(true);
  await device.restartApp();
  await captureWithVisibleText(page, 'n’a pas pu être mise à jour', 'offers-stale');
});

test('captures offers without a network', async ({ page, device }) => {
  await device.openApp('/offers', { device: { isOffline: true } });
  await captureWithVisibleText(page, 'Connexion nécessaire', 'offers-offline');
  await device.setOffline(false);
  await pressFirstButton(page, /Premier toilettage complet/);
  await device.setOffline(true);
  await device.restartApp();
  await captureWithVisibleText(page, 'CABOT20', 'offer-offline');
});

test('captures events', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/events');
  await expect(page.getByRole('button', { name: /^Retirer/ })).toBeVisible();
  await captureScreen(page, 'events');
  await device.setOffline(true);
  await pressFirstButton(page, /^Enregistrer.*parcours/);
  await page.getByRole('radio', { name: 'Enregistrés' }).click();
  await captureWithVisibleText(page, 'Sera synchronisé', 'events-saved');
});

test('captures event', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/events/comprendre-son-chien');
  await captureWithVisibleText(page, /^Rappel prévu/, 'event');
  await page.goto('/events/salon-du-chien-en-ville');
  await page.getByRole('button', { name: 'Itinéraire' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-multi-day');
  await page.goto('/events/nuit-du-flair');
  await captureWithVisibleText(page, 'Annulé', 'event-cancelled');
});

test('captures saved events of a guest', async ({ page, device }) => {
  await device.openApp('/events');
  await page.getByRole('radio', { name: 'Enregistrés' }).click();
  await captureWithVisibleText(page, 'Se connecter', 'events-saved-guest');
});

test('captures notifications', async ({ page, device }) => {
  await openAppAs(device, CAMILLE, '/account/notifications', { push: { permission: 'denied' } });
  await captureWithVisibleText(page, 'Notifications coupées', 'notifications');
});
