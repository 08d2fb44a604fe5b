import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fetchPromotion, fetchPromotions } from '@/services/backend/promotions';
import { queryClient } from '@/services/queryClient';

import { NETWORK_ERROR } from '../../../testing/app/fakeAccounts';
import { advanceTime, press, renderApp } from '../../../testing/app/renderApp';
import { buildPromotion } from '../../../testing/contentRecords';

jest.mock('@/services/backend/promotions');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const NOW = Date.parse('2027-01-10T12:00:00+01:00');
const BOUNDARY = NOW + 90_000;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  fetchPromotion.mockResolvedValue(null);
});

function openOffers(promotions, url = '/offers') {
  fetchPromotions.mockResolvedValue(promotions);
  return renderApp(url);
}

function killApp() {
  screen.unmount();
  queryClient.clear();
}

function restartOffline(url) {
  killApp();
  fetchPromotions.mockRejectedValue(NETWORK_ERROR);
  fetchPromotion.mockRejectedValue(NETWORK_ERROR);
  return renderApp(url, { isOnline: false });
}

/** Stops at each minute, so that the screen renders and sets its next timer. */
async function advanceTo(instant) {
  while (Date.now() < instant) {
    await advanceTime(Math.min(60_000, instant - Date.now()));
  }
}

it('shows the business, the discount, the dates and the badge on a card', async () => {
  await openOffers([buildPromotion({ isExclusive: true })]);

  expect(screen.getByRole('button', { name: /Premier toilettage/ })).toHaveTextContent(
    /−20 %.*Poil & Plume.*Exclusif.*Du 3 au 31 janv\./,
  );
});

it('shows the years of an offer that ends next year', async () => {
  await openOffers([buildPromotion({ endsAt: Date.parse('2028-02-01T00:00:00+01:00') })]);

  expect(screen.getByText('Du 3 janv. 2027 au 31 janv. 2028')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await openOffers([
    buildPromotion(),
    buildPromotion({ id: 'treats', category: 'food', title: 'Friandises' }),
  ]);

  await press('Alimentation', 'radio');

  expect(screen.getByText('Friandises')).toBeOnTheScreen();
  expect(screen.queryByText('Premier toilettage')).toBeNull();
});

it('removes an offer at endsAt with the list open', async () => {
  await openOffers([buildPromotion({ endsAt: BOUNDARY })]);

  await advanceTo(BOUNDARY - 1);
  expect(screen.getByText('Dernier jour')).toBeOnTheScreen();
  await advanceTo(BOUNDARY);
  expect(screen.getByText('Aucune offre pour le moment')).toBeOnTheScreen();
});

it('adds an offer at startsAt with the list open', async () => {
  await openOffers([buildPromotion({ startsAt: BOUNDARY })]);

  await advanceTo(BOUNDARY - 1);
  expect(screen.queryByText('Premier toilettage')).toBeNull();
  await advanceTo(BOUNDARY);
  expect(screen.getByText('Premier toilettage')).toBeOnTheScreen();
});

it('loads the offers on retry after a failure', async () => {
  fetchPromotions.mockRejectedValueOnce(new Error('Request failed'));
  await openOffers([buildPromotion()]);

  await press('Réessayer');

  expect(screen.getByText('Premier toilettage')).toBeOnTheScreen();
});

it('copies the code', async () => {
  await openOffers([buildPromotion()], '/offers/promotion-1');

  await press('Copier le code');

  expect(setStringAsync).toHaveBeenCalledWith('CABOT20');
});

it('hides the code when the offer expires with its detail open', async () => {
  await openOffers([buildPromotion({ endsAt: BOUNDARY })], '/offers/promotion-1');

  await advanceTo(BOUNDARY);

  expect(screen.getByText('Cette offre a expiré')).toBeOnTheScreen();
  expect(screen.queryByText('CABOT20')).toBeNull();
});

it('gives the last day of an expired offer opened by a link', async () => {
  fetchPromotion.mockResolvedValue(buildPromotion({ endsAt: Date.parse('2027-01-10T00:00:00+01:00') }));

  await openOffers([], '/offers/promotion-1');

  expect(screen.getByText('Proposée par Poil & Plume, elle a pris fin le 9 janvier 2027.')).toBeOnTheScreen();
});

it('says that a withdrawn offer is unavailable', async () => {
  await openOffers([], '/offers/promotion-1');

  expect(screen.getByText('Offre indisponible')).toBeOnTheScreen();
});

it('hides the code when a refresh finds the offer withdrawn with its detail open', async () => {
  await openOffers([buildPromotion()]);
  await press(/Premier toilettage/);

  fetchPromotions.mockResolvedValue([]);
  void queryClient.invalidateQueries({ queryKey: ['promotions', 'list'] });
  await advanceTime();
  await advanceTime();

  expect(screen.queryByText('CABOT20')).toBeNull();
});

describe('after an earlier launch loaded an offer', () => {
  beforeEach(() => openOffers([buildPromotion({ endsAt: BOUNDARY })]));

  it('lists it offline', async () => {
    await restartOffline('/offers');

    expect(screen.getByText('Premier toilettage')).toBeOnTheScreen();
  });

  it('says offline that the list could not be refreshed', async () => {
    await restartOffline('/offers');

    expect(screen.getByText('Cette liste n’a pas pu être mise à jour.')).toBeOnTheScreen();
  });

  it('hides that notice during a retry', async () => {
    await restartOffline('/offers');
    fetchPromotions.mockReturnValue(new Promise(() => undefined));

    await press(/Réessayer/);

    expect(screen.queryByText('Cette liste n’a pas pu être mise à jour.')).toBeNull();
  });

  it('shows its code offline', async () => {
    await restartOffline('/offers/promotion-1');

    expect(screen.getByText('CABOT20')).toBeOnTheScreen();
  });

  it('shows its code while the request hangs', async () => {
    killApp();
    fetchPromotions.mockReturnValue(new Promise(() => undefined));
    await renderApp('/offers');

    await press(/Premier toilettage/);

    expect(screen.getByText('CABOT20')).toBeOnTheScreen();
  });

  it('says offline that it has expired since', async () => {
    jest.setSystemTime(BOUNDARY);

    await restartOffline('/offers/promotion-1');

    expect(screen.getByText('Cette offre a expiré')).toBeOnTheScreen();
  });

  it('forgets it once a refresh has found it withdrawn', async () => {
    killApp();
    await openOffers([]);

    await restartOffline('/offers');

    expect(screen.queryByText('Premier toilettage')).toBeNull();
  });
});
