import { POSITIONS } from '../../dev/web/positions';
import { createUser, submitSignInForm } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { advanceToAccountStep } from '../support/onboarding';

async function measureDistanceFromCenterPixels(page) {
  const { x, y, width, height } = await page.getByRole('img', { name: 'Votre position' }).boundingBox();
  const viewport = page.viewportSize();
  return Math.hypot(x + width / 2 - viewport.width / 2, y + height / 2 - viewport.height / 2);
}

test('check 1: after onboarding, the map centres on the user and the Parcs chip shows pins', async ({
  page,
  device,
}) => {
  const { lat, lon } = POSITIONS.park;
  await device.openApp('/', { isNewInstall: true, device: { position: { lat, lon } } });

  await advanceToAccountStep(page);
  await page.getByRole('button', { name: 'Se connecter' }).click();
  await submitSignInForm(page, await createUser());

  await expect.poll(() => measureDistanceFromCenterPixels(page)).toBeLessThan(60);
  await expect(page.getByRole('checkbox', { name: 'Parcs' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Bertrand/ }).first()).toBeInViewport();
});
