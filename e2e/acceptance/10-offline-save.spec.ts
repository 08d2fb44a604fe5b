import { millisecondsInDay } from 'date-fns/constants';

import { buildEvent } from '../../testing/contentRecords';
import { createId, insertContent } from '../../testing/emulator/admin';
import { createUser, openAppAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('check 10: an event saved offline is marked, then reaches another device', async ({
  page,
  device,
  secondDevice,
}) => {
  const startsAt = Date.now() + 90 * millisecondsInDay;
  const event = buildEvent({
    id: createId(),
    title: 'Balade du printemps',
    startsAt,
    endsAt: startsAt + millisecondsInDay,
  });
  await insertContent('events', event);
  const user = await createUser();
  await openAppAs(device, user, `/events/${event.id}`);
  await expect(page.getByRole('heading', { name: 'Balade du printemps' })).toBeVisible();

  await device.setOffline(true);
  await page.getByRole('button', { name: 'Enregistrer', exact: true }).click();
  await expect(page.getByText('Sera synchronisé')).toBeVisible();
  await device.restartApp();
  await expect(page.getByText('Sera synchronisé')).toBeVisible();
  await device.setOffline(false);
  await expect(page.getByText('Sera synchronisé')).toBeHidden();

  await openAppAs(secondDevice, user, '/events');
  await secondDevice.page.getByRole('radio', { name: 'Enregistrés' }).click();
  await expect(
    secondDevice.page.getByRole('button', { name: 'Retirer « Balade du printemps »' }),
  ).toBeVisible();
});
