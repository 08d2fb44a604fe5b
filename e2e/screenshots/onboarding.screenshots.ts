import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('captures onboarding', async ({ page, device }) => {
  const continueButton = page.getByRole('button', { name: 'Continuer', exact: true });
  await device.openApp('/', { isNewInstall: true });
  await expect(continueButton).toBeVisible();
  await captureScreen(page, 'onboarding-language');
  for (const name of ['location', 'location-granted', 'alerts', 'account']) {
    await continueButton.click();
    await captureScreen(page, `onboarding-${name}`);
  }
});

test('captures onboarding with location denied', async ({ page, device }) => {
  await device.openApp('/', { isNewInstall: true, device: { locationPermission: 'denied' } });
  await page.getByRole('button', { name: 'Continuer', exact: true }).click();
  await captureWithText(page, 'Refusé', 'onboarding-location-denied');
});
