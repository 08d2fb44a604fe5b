import { insertPlace } from '../../testing/emulator/admin';
import { expect } from './fixtures';

/** The venue is far from the centre, where it would cluster with the pins that other tests look for. */
export function insertVenue(overrides) {
  return insertPlace({ category: 'restaurant', lat: 46.27, lon: 6.22, ...overrides });
}

/** Rates the place whose detail is open. */
export async function submitRatingForm(page, starsLabel, comment) {
  await page.getByRole('button', { name: 'Noter' }).click();
  await page.getByRole('radio', { name: starsLabel }).click();
  if (comment !== undefined) {
    await page.getByRole('textbox', { name: 'Commentaire (facultatif)' }).fill(comment);
  }
  await page.getByRole('button', { name: /^(Publier|Mettre à jour) mon avis$/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function waitUntilSynced(page) {
  return expect(page.getByText('Sera synchronisé')).toBeHidden({ timeout: 30_000 });
}

export function getAverage(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
