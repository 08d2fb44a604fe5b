import { millisecondsInHour } from 'date-fns/constants';
import { collection, getDocs } from 'firebase/firestore/lite';

import { fetchPromotion, fetchPromotions } from '@/services/backend/promotions';

import { buildPromotion } from '../contentRecords';
import { createId, insertContent } from '../emulator/admin';
import { createGuestClient, createSignedInClient } from '../emulator/clients';

function insertPromotion({ startHours = -1, endHours = 1, active = true } = {}) {
  const period = {
    startsAt: Date.now() + startHours * millisecondsInHour,
    endsAt: Date.now() + endHours * millisecondsInHour,
  };
  return insertContent('promotions', buildPromotion({ id: createId(), active, ...period }));
}

it.each([
  ['includes a current promotion', {}, true],
  ['includes a future promotion', { startHours: 1, endHours: 2 }, true],
  ['includes a promotion that a clock a day ahead sees as ended', { startHours: -25, endHours: -23 }, true],
  ['excludes a promotion that ended three days ago', { startHours: -73, endHours: -72 }, false],
  ['excludes an unpublished promotion', { active: false }, false],
])('the query of a guest %s', async (_title, options, isExpected) => {
  const promotionId = await insertPromotion(options);

  const promotions = await fetchPromotions(createGuestClient());

  expect(promotions.some(({ id }) => id === promotionId)).toBe(isExpected);
});

it('gives a guest no unpublished promotion by id', async () => {
  const promotionId = await insertPromotion({ active: false });

  expect(await fetchPromotion(createGuestClient(), promotionId)).toBeNull();
});

it('denies an owner a query that could return unpublished promotions', async () => {
  const { firestore } = await createSignedInClient();

  await expect(getDocs(collection(firestore, 'promotions'))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('lets an editor list unpublished promotions', async () => {
  const promotionId = await insertPromotion({ active: false });
  const { firestore } = await createSignedInClient({ isEditor: true });

  const { docs } = await getDocs(collection(firestore, 'promotions'));

  expect(docs.map(({ id }) => id)).toContain(promotionId);
});
