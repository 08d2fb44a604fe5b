import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('onboarding', async ({ page, device }) => {
  const continueButton = page.getByRole('button', { name: 'Continuer', exact: true });
  await device.openApp('/', { isNewInstall: true });
  await expect(continueButton).toBeVisible();
  await captureScreen(page, 'onboarding-language');
  for (const name of ['location', 'location-granted', 'alerts', 'account']) {
    await continueButton.click();
    await captureScreen(page, `onboarding-${name}`);
  }
});
