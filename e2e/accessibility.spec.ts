import { TEST_LOGINS, TEST_PASSWORD } from '../dev/seed/testLogins';
import { openAppAs } from './support/accounts';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { expect, test } from './support/fixtures';

/** Each route with its user, and a text that shows once its content has loaded. */
const SCREENS = [
  ['/onboarding', null, 'Bientôt disponible'],
  ['/sign-up', null, 'Mot de passe'],
  ['/', 'camille', 'Restos & bars'],
  ['/places/le-comptoir-des-tilleuls', 'camille', 'Tout voir'],
  ['/offers', 'camille', 'Exclusif'],
  ['/events', 'camille', 'Conférence'],
  ['/friends', 'camille', 'En commun'],
  ['/friends?section=network', 'camille', 'Mes amis'],
  ['/info', 'camille', 'Urgences'],
  ['/account', 'camille', 'Nala'],
  ['/account/alerts', 'camille', 'Autorisations'],
  ['/dogs/camille_0', 'camille', 'Caractère'],
  ['/editor', 'editor', 'Contenu'],
];

for (const [path, loginName, loadedText] of SCREENS) {
  test(`${path} has no serious accessibility violation`, async ({ page, device }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    if (loginName === null) {
      await device.openApp(path);
    } else {
      await openAppAs(device, { ...TEST_LOGINS[loginName], password: TEST_PASSWORD }, path);
    }
    await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
