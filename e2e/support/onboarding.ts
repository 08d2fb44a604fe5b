import { expect } from './fixtures';

/** Goes from the first screen of a new install to the account step, accepting each permission prompt. */
export async function advanceToAccountStep(page) {
  const continueButton = page.getByRole('button', { name: 'Continuer', exact: true });
  await continueButton.click();
  await expect(page.getByRole('heading', { name: 'Tout près de vous' })).toBeVisible();
  await continueButton.click();
  await expect(page.getByText(/^(Activé|Refusé)$/).first()).toBeVisible();
  await continueButton.click();
  await expect(page.getByRole('heading', { name: 'Évitez les zones rouges' })).toBeVisible();
  await continueButton.click();
  await expect(page.getByRole('heading', { name: 'Rejoignez la meute' })).toBeVisible();
}

/** Completes the onboarding of a new install as a guest. */
export async function completeOnboarding(page) {
  await advanceToAccountStep(page);
  await page.getByRole('button', { name: 'Continuer sans compte' }).click();
}
