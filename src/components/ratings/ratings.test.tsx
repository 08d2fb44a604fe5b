import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FirebaseError } from 'firebase/app';

import { listReviewsContract } from '@domain/ratings/ratingContracts';

import { deleteRating, fetchOwnRatings, saveRating } from '@/services/backend/ratings';
import { refreshContent } from '@/services/content/contentQueries';
import { placeSource } from '@/services/content/placeSource';
import { setSessionUser } from '@/stores/session';

import { setServerContent, stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildReview, OWN_RATING, RATED_VENUE, UNRATED_VENUE } from '../../../testing/ratingRecords';
import { buildPlace } from '../../../testing/records';

jest.mock('@/services/backend/ratings');

const NETWORK_ERROR = new FirebaseError('unknown', 'Network request failed');

function openPlace(place, { ownRatings = [], url = '/places/place-1', user = TEST_USER } = {}) {
  fetchOwnRatings.mockResolvedValue(ownRatings);
  return renderApp(url, { user, content: { places: [place] } });
}

async function publishRating(starsLabel) {
  await press('Noter');
  await press(starsLabel, 'radio');
  await press(/^(Publier|Mettre à jour) mon avis$/);
}

beforeEach(() => {
  saveRating.mockReset().mockRejectedValue(NETWORK_ERROR);
  deleteRating.mockReset().mockRejectedValue(NETWORK_ERROR);
});

it('offers no rating on a park', async () => {
  await openPlace(buildPlace());

  expect(screen.queryByRole('button', { name: 'Noter' })).toBeNull();
});

it('sends a guest to sign-in', async () => {
  await openPlace(UNRATED_VENUE, { user: null });

  await press('Noter');

  expect(screen.getByLabelText('Adresse e-mail')).toBeOnTheScreen();
});

it('requires stars', async () => {
  await openPlace(UNRATED_VENUE);
  await press('Noter');

  await press('Publier mon avis');

  expect(screen.getByRole('alert', { name: 'Choisissez de 1 à 5 étoiles.' })).toBeOnTheScreen();
});

it('shows an offline rating at once, marked as pending', async () => {
  const { setOnline } = await openPlace(UNRATED_VENUE);
  await setOnline(false);

  await publishRating('4 étoiles');

  expect(screen.getByText('4,0 (1)')).toBeOnTheScreen();
  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
  expect(screen.getByText('Avis en attente')).toBeOnTheScreen();
});

it('replaces the published rating in the average', async () => {
  await openPlace(RATED_VENUE, { ownRatings: [OWN_RATING] });

  await publishRating('2 étoiles');

  expect(screen.getByText('2,0 (1)')).toBeOnTheScreen();
});

it('does not count a rating twice when a refresh includes it before its response arrives', async () => {
  await openPlace(UNRATED_VENUE);
  await publishRating('4 étoiles');

  setServerContent({ places: [RATED_VENUE] });
  void refreshContent(placeSource);
  await advanceTime();

  expect(screen.getByText('4,0 (1)')).toBeOnTheScreen();
});

it('keeps a sent rating pending until the refreshed data has arrived', async () => {
  await openPlace(UNRATED_VENUE);
  saveRating.mockResolvedValue(undefined);
  fetchOwnRatings.mockRejectedValue(NETWORK_ERROR);
  await publishRating('4 étoiles');
  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();

  setServerContent({ places: [RATED_VENUE] });
  fetchOwnRatings.mockResolvedValue([OWN_RATING]);
  await advanceTime(1000);

  expect(screen.queryByText('Sera synchronisé')).toBeNull();
  expect(screen.getByText('4,0 (1)')).toBeOnTheScreen();
});

it('shows a rating whose place was closed before the refreshed data arrived', async () => {
  await openPlace(UNRATED_VENUE);
  saveRating.mockResolvedValue(undefined);
  fetchOwnRatings.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000, [OWN_RATING])));
  await publishRating('4 étoiles');
  await press('Retour');
  await advanceTime(5000);

  act(() => router.push('/places/place-1'));
  await advanceTime();

  expect(screen.getByText('Votre avis')).toBeOnTheScreen();
});

it('restores the average after a refusal', async () => {
  saveRating.mockRejectedValue(new FirebaseError('functions/failed-precondition', ''));
  await openPlace(UNRATED_VENUE);

  await publishRating('4 étoiles');

  expect(screen.getByText('Pas encore d’avis')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Avis sur «.Chez Marguerite.».: l’envoi a été refusé/);
});

it('keeps the form open with its text when storage fails', async () => {
  await openPlace(UNRATED_VENUE);
  await press('Noter');
  await press('4 étoiles', 'radio');
  fireEvent.changeText(screen.getByLabelText('Commentaire (facultatif)'), 'Au calme.');
  // The second write follows the eviction of the cached places.
  AsyncStorage.setItem
    .mockRejectedValueOnce(new Error('disk full'))
    .mockRejectedValueOnce(new Error('disk full'));

  await press('Publier mon avis');

  expect(screen.getByDisplayValue('Au calme.')).toBeOnTheScreen();
});

it('asks before discarding a changed form', async () => {
  await openPlace(UNRATED_VENUE);
  await press('Noter');
  await press('4 étoiles', 'radio');

  await press('Fermer');
  await press('Reprendre la saisie');

  expect(screen.getByRole('radio', { name: '4 étoiles' })).toBeChecked();
});

it('removes a deleted rating from the average at once', async () => {
  await openPlace(RATED_VENUE, { ownRatings: [OWN_RATING] });
  await press('Modifier');

  await press('Supprimer mon avis');
  await press('Supprimer');

  expect(screen.getByText('Pas encore d’avis')).toBeOnTheScreen();
});

it('tells the author of a hidden review, and does not count its edit', async () => {
  await openPlace(UNRATED_VENUE, { ownRatings: [{ ...OWN_RATING, status: 'hidden', countedStars: null }] });

  await publishRating('5 étoiles');

  expect(screen.getByText('Masqué par notre équipe')).toBeOnTheScreen();
  expect(screen.getByText('Pas encore d’avis')).toBeOnTheScreen();
});

it('leaves nothing of the user’s rating on screen or in storage after sign-out', async () => {
  await openPlace(RATED_VENUE, { ownRatings: [OWN_RATING] });

  act(() => setSessionUser(null));
  await advanceTime();

  expect(screen.queryByText('Votre avis')).toBeNull();
  expect(await AsyncStorage.getItem('cabot/ownRatings/v1')).toBeNull();
});

it('refreshes the average when the account is deleted', async () => {
  await openPlace(RATED_VENUE, { ownRatings: [OWN_RATING] });
  setServerContent({ places: [UNRATED_VENUE] });

  act(() => setSessionUser(null));
  await advanceTime();

  expect(screen.getByText('Pas encore d’avis')).toBeOnTheScreen();
});

it('shows the user’s review once', async () => {
  const reviews = [buildReview({ reviewId: 'review-0', comment: 'Au calme.', isOwn: true }), buildReview()];
  stubCallable(listReviewsContract, () => ({ reviews, nextCursor: null }));

  await openPlace({ ...UNRATED_VENUE, ratingSum: 9, ratingCount: 2 }, { ownRatings: [OWN_RATING] });

  expect(screen.getByText('Aline')).toBeOnTheScreen();
  expect(screen.getAllByText('Au calme.')).toHaveLength(1);
});

it('loads the reviews on a retry after a failure', async () => {
  await openPlace(RATED_VENUE);
  stubCallable(listReviewsContract, () => ({ reviews: [buildReview()], nextCursor: null }));

  await press(/Réessayer/);

  expect(screen.getByText('Aline')).toBeOnTheScreen();
});

it('offers to write the first review on the reviews screen', async () => {
  await openPlace(UNRATED_VENUE, { url: '/reviews/place-1' });

  await press('Noter');

  expect(screen.getByRole('button', { name: 'Publier mon avis' })).toBeOnTheScreen();
});
