import { POSITIONS } from '../../dev/web/positions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('captures inside a zone', async ({ page, device }) => {
  await device.openApp('/', { device: { position: POSITIONS.insideRedZone } });
  await expect.poll(device.readNotifications).toHaveLength(1);
  await captureScreen(page, 'alerts-notification', { showsNotifications: true });
  await device.restartApp();
  await expect(page.getByText('Vous êtes en zone rouge')).toBeVisible();
  await captureScreen(page, 'alerts-inside');
  await page.getByText('Vous êtes en zone rouge').click();
  await expect(page.getByText('Où aller à la place')).toBeVisible();
  await captureScreen(page, 'alerts-zone-sheet');
});

test('captures shield', async ({ page, device }) => {
  await device.openApp();
  await page.getByRole('button', { name: /^Alertes\s:/ }).click();
  await captureScreen(page, 'alerts-shield-while-using');
  await page.getByRole('button', { name: /Toujours/ }).click();
  await expect(page.getByText('Même en arrière-plan')).toBeVisible();
  await captureScreen(page, 'alerts-shield-always');
  await page.getByRole('button', { name: 'Démarrer le mode balade' }).click();
  await expect(page.getByText(/Bonne promenade/)).toBeVisible();
  await captureScreen(page, 'alerts-walk');
  await page.getByRole('button', { name: /Mode balade en cours/ }).click();
  await expect(page.getByText('Terminer la balade')).toBeVisible();
  await captureScreen(page, 'alerts-shield-walk');
});

test('captures alerts off', async ({ page, device }) => {
  await device.openApp('/', { device: { locationPermission: 'denied' } });
  await expect(page.getByRole('button', { name: /^Groupe de/ }).first()).toBeVisible();
  await captureScreen(page, 'alerts-off');
  await page.getByRole('button', { name: /^Alertes\s:/ }).click();
  await page.getByRole('button', { name: 'Réglages des alertes' }).click();
  await captureScreen(page, 'alerts-settings-off');
});

test('captures settings', async ({ page, device }) => {
  await device.openApp('/account/alerts');
  await expect(page.getByText('Pause de 2 heures')).toBeVisible();
  await captureScreen(page, 'alerts-settings');
  await page.getByText('Pause de 2 heures').click();
  await expect(page.getByText('En pause')).toBeVisible();
  await captureScreen(page, 'alerts-settings-paused');
});

test('captures missing zone', async ({ page, device }) => {
  await device.openApp('/zones/removed');
  await expect(page.getByText('Zone introuvable')).toBeVisible();
  await captureScreen(page, 'alerts-zone-missing');
});
