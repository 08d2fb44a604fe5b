import { POSITIONS } from '../../dev/web/positions';
import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';

test('check 8: entering a red zone alerts once, and re-entering within 30 minutes does not', async ({
  device,
  page,
}) => {
  const banner = page.getByRole('button', { name: /Vous êtes en zone rouge/ });
  await device.openApp('/', { isNewInstall: true, device: { position: POSITIONS.besideRedZone } });
  await completeOnboarding(page);
  await expect(page.getByLabel('Parc Gourgas', { exact: true })).toBeVisible();

  await device.setPosition(POSITIONS.insideRedZone);
  await expect.poll(device.readNotifications).toMatchObject([{ title: 'Zone rouge\u00a0: Parc Gourgas' }]);

  await device.tapNotification('Zone rouge\u00a0: Parc Gourgas');
  await expect(page.getByRole('dialog', { name: 'Parc Gourgas' })).toBeVisible();
  await page.getByRole('button', { name: 'Fermer' }).click({ position: { x: 10, y: 300 } });

  await device.setPosition(POSITIONS.besideRedZone);
  await expect(banner).toBeHidden();
  await device.setPosition(POSITIONS.insideRedZone);
  await expect(banner).toBeVisible();
  // The monitor works in order, so it has handled the re-entry once the walk has started.
  await page.getByRole('button', { name: 'Mode balade', exact: true }).click();
  await expect(page.getByRole('button', { name: /Mode balade en cours/ })).toBeVisible();

  expect(await device.readNotifications()).toHaveLength(1);
});
