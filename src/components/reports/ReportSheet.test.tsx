import { fireEvent, screen } from '@testing-library/react-native';

import { listReviewsContract } from '@domain/ratings/ratingContracts';

import { sendReport } from '@/services/backend/reports';

import { stubCallable } from '../../../testing/app/fakeServer';
import { press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildReview } from '../../../testing/ratingRecords';
import { buildPlace } from '../../../testing/records';

jest.mock('@/services/backend/reports');

function openPlace(overrides = {}, user = TEST_USER) {
  return renderApp('/places/place-1', { user, content: { places: [buildPlace(overrides)] } });
}

function getSentReport() {
  return sendReport.mock.calls[0][2];
}

it('sends the reason and the trimmed message', async () => {
  await openPlace();
  await press('Signaler un problème');
  await press('Fermé', 'radio');
  fireEvent.changeText(screen.getByLabelText('Message (facultatif)'), ' En travaux. ');

  await press('Envoyer');

  expect(getSentReport()).toEqual({
    subjectType: 'place',
    subjectId: 'place-1',
    reason: 'closed',
    message: 'En travaux.',
    proposedPolicy: null,
  });
});

it('requires a reason', async () => {
  await openPlace();
  await press('Signaler un problème');

  await press('Envoyer');

  expect(screen.getByRole('alert', { name: 'Choisissez un motif.' })).toBeOnTheScreen();
});

it('shows a guest the missing reason before asking to sign in', async () => {
  await openPlace({}, null);
  await press('Signaler un problème');

  await press('Envoyer');

  expect(screen.getByRole('alert', { name: 'Choisissez un motif.' })).toBeOnTheScreen();
});

it('asks a guest to sign in to send a valid report', async () => {
  await openPlace({}, null);
  await press('Signaler un problème');
  await press('Fermé', 'radio');

  await press('Envoyer');

  expect(screen.getByLabelText('Adresse e-mail')).toBeOnTheScreen();
});

it('requires a message for the reason "Autre"', async () => {
  await openPlace();
  await press('Signaler un problème');
  await press('Autre', 'radio');

  await press('Envoyer');

  expect(screen.getByRole('alert', { name: /^Dites-nous en quelques mots/ })).toBeOnTheScreen();
});

it('offers no policy reason for a park', async () => {
  await openPlace();

  await press('Signaler un problème');

  expect(screen.queryByRole('radio', { name: 'Chiens refusés' })).toBeNull();
});

it('sends the proposed policy of a venue that has none', async () => {
  await openPlace({ category: 'bar' });
  await press(/Vous connaissez cette adresse/);
  await press('Terrasse seule', 'radio');
  await press('Petite', 'radio');
  await press('Gamelle d’eau', 'switch');

  await press('Envoyer');

  expect(getSentReport()).toMatchObject({
    reason: 'policyProposal',
    proposedPolicy: { inside: false, terraceOnly: true, waterBowl: true, maxSize: 's' },
  });
});

it('sends no policy with "Chiens refusés"', async () => {
  await openPlace({ category: 'bar' });
  await press(/Vous connaissez cette adresse/);
  await press('Chiens refusés', 'radio');

  await press('Envoyer');

  expect(getSentReport()).toMatchObject({ reason: 'dogsRefused', proposedPolicy: null });
});

it('reports a review by its public id', async () => {
  stubCallable(listReviewsContract, () => ({ reviews: [buildReview()], nextCursor: null }));
  await openPlace({ category: 'bar', ratingSum: 5, ratingCount: 1 });
  await press(/^Signaler.: Avis signé Aline$/);
  await press('Publicité', 'radio');

  await press('Envoyer');

  expect(getSentReport()).toMatchObject({ subjectType: 'review', subjectId: 'review-1', reason: 'spam' });
});

it('marks an offline report as pending', async () => {
  const { setOnline } = await openPlace();
  await setOnline(false);
  await press('Signaler un problème');
  await press('Fermé', 'radio');

  await press('Envoyer');

  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
});
