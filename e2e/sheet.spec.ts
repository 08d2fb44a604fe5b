import { createUser, openAppAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pressLastButton } from './support/pressLastButton';

// Jest replaces the sheet library with a mock, so only a browser shows when it remounts its content.
test('a field in a sheet keeps the focus after the first character', async ({ page, device }) => {
  await openAppAs(device, await createUser(), '/places/le-comptoir-des-tilleuls');
  await pressLastButton(page, 'Noter');
  const commentField = page.getByRole('textbox', { name: /^Commentaire/ });
  await commentField.click();

  await page.keyboard.type('Parfait');

  await expect(commentField).toHaveValue('Parfait');
});
