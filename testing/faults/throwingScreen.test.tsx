import { act, screen } from 'expo-router/testing-library';

import { usePromotions } from '@/hooks/offers/usePromotions';
import { sendReport } from '@/services/backend/reports';

import { advanceTime, press, renderApp, TEST_USER } from '../app/renderApp';
import { enqueueReport } from '../app/syncQueue';

jest.mock('@/services/backend/reports');
jest.mock('@/hooks/offers/usePromotions', () => {
  const usePromotions = jest.fn();
  return { usePromotions, usePromotion: usePromotions };
});

const CRASH_MESSAGE = /^Cet écran n’a pas pu s’afficher/;

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  usePromotions.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
});

describe.each([
  ['a tab', '/offers'],
  ['a stacked screen', '/offers/promotion-1'],
])('when %s throws', (_kind, url) => {
  it('shows an error message', async () => {
    await renderApp(url);

    expect(screen.getByText(CRASH_MESSAGE)).toBeOnTheScreen();
  });

  it('leads back to the map', async () => {
    await renderApp(url);

    await press('Revenir à la carte');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText(CRASH_MESSAGE)).toBeNull();
  });
});

it('renders the screen on a retry once the cause is gone', async () => {
  await renderApp('/offers');
  usePromotions.mockReturnValue({ records: [], status: 'ready', error: null, refresh: jest.fn() });

  await press('Réessayer');

  expect(screen.queryByText(CRASH_MESSAGE)).toBeNull();
});

it('keeps sending the sync queue', async () => {
  await renderApp('/offers', { user: TEST_USER });

  await act(() => enqueueReport('place-1'));
  await advanceTime();

  expect(sendReport).toHaveBeenCalledTimes(1);
});
