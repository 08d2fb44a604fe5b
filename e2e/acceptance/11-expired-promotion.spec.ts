import { millisecondsInDay } from 'date-fns/constants';

import { buildPromotion } from '../../testing/contentRecords';
import { createId, insertContent } from '../../testing/emulator/admin';
import { expect, test } from '../support/fixtures';

function insertPromotion(title, endsAt) {
  return insertContent(
    'promotions',
    buildPromotion({ id: createId(), title, startsAt: endsAt - 7 * millisecondsInDay, endsAt }),
  );
}

test('check 11: a promotion that ended yesterday is not listed', async ({ page, device }) => {
  const currentTitle = `Offre en cours ${createId()}`;
  await insertPromotion(currentTitle, Date.now() + millisecondsInDay);
  const expiredId = await insertPromotion('Offre finie hier', Date.now() - millisecondsInDay);

  await device.openApp('/offers');

  await expect(page.getByText(currentTitle)).toBeVisible();
  await expect(page.getByText('Offre finie hier')).toBeHidden();
  await page.goto(`/offers/${expiredId}`);
  await expect(page.getByRole('heading', { name: 'Cette offre a expiré' })).toBeVisible();
});
