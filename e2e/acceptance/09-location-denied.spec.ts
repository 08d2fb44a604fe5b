import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';

test('check 9: with location denied, red zones are drawn and the "alerts off" banner shows', async ({
  device,
  page,
}) => {
  await device.openApp('/', { isNewInstall: true, device: { locationPromptAnswer: 'denied' } });

  await completeOnboarding(page);

  await expect(page.getByRole('button', { name: /Alertes désactivées/ })).toContainText(
    'Cabot n’a pas accès à votre position.',
  );
  await expect(page.getByLabel('Parc Gourgas', { exact: true })).toBeVisible();
});
