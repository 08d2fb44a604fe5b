import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { press, renderApp } from '../../../testing/app/renderApp';
import { buildPlace, buildRedZone, ZONE_CENTER } from '../../../testing/records';

const VERIFIED_AT = Date.parse('2026-12-01T10:00:00Z');

function openPlace(overrides = {}) {
  return renderApp('/places/place-1', {
    content: { places: [buildPlace(overrides)], redZones: [buildRedZone()] },
  });
}

it('shows the policy of a venue', async () => {
  await openPlace({
    category: 'restaurant',
    policy: { inside: false, terraceOnly: true, waterBowl: true, maxSize: 's' },
  });

  expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
    'En salle, Non',
    'Terrasse seule, Oui',
    'Gamelle d’eau, Oui',
    'Taille, Petits chiens',
  ]);
});

it('asks to confirm the policy of a venue that has none', async () => {
  await openPlace({ category: 'bar' });

  expect(screen.getByText('Accueil à confirmer')).toBeOnTheScreen();
});

it('shows the average and the count of ratings', async () => {
  await openPlace({ category: 'bar', ratingSum: 9, ratingCount: 2 });

  expect(screen.getByText('4,5 (2)')).toBeOnTheScreen();
});

it('says when a venue has no rating', async () => {
  await openPlace({ category: 'bar' });

  expect(screen.getByText('Pas encore d’avis')).toBeOnTheScreen();
});

it('shows the leash rule and the lawn ban of a verified park', async () => {
  await openPlace({ verifiedAt: VERIFIED_AT });

  expect(screen.getByText('En laisse, sur les allées')).toBeOnTheScreen();
  expect(screen.getByText('Pelouses interdites')).toBeOnTheScreen();
});

it('shows the date of the verification', async () => {
  await openPlace({ verifiedAt: VERIFIED_AT });

  expect(screen.getByText('Vérifié le 1er décembre 2026')).toBeOnTheScreen();
});

it('states no rule for an unverified park', async () => {
  await openPlace();

  expect(screen.getByText('Accès à confirmer')).toBeOnTheScreen();
  expect(screen.queryByText('En laisse, sur les allées')).toBeNull();
});

it('replaces the rules of a park inside a red zone with the ban', async () => {
  await openPlace({ ...ZONE_CENTER, verifiedAt: VERIFIED_AT });

  expect(screen.getByText('Interdit aux chiens : Parc Gourgas')).toBeOnTheScreen();
  expect(screen.queryByText('En laisse, sur les allées')).toBeNull();
});

it('offers no rating for a venue inside a red zone', async () => {
  await openPlace({ ...ZONE_CENTER, category: 'bar' });

  expect(screen.queryByRole('button', { name: 'Noter' })).toBeNull();
});

it('shows the distance when a link opens the place', async () => {
  await openPlace();

  expect(screen.getByText(/^230\sm/)).toBeOnTheScreen();
});

it('hands the coordinates to the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openPlace();

  await press('Itinéraire');

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=46.2002,6.1448',
      android: 'https://www.google.com/maps/dir/?api=1&destination=46.2002,6.1448',
    }),
  );
});

it('shares the name, the address and a map link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openPlace();

  await press('Partager');

  expect(share).toHaveBeenCalledWith({
    message:
      'Parc des Bastions\nPromenade des Bastions 1\nhttps://www.google.com/maps/search/?api=1&query=46.2002,6.1448',
  });
});

it('says when a linked place does not exist', async () => {
  await renderApp('/places/unknown');

  expect(screen.getByRole('heading', { name: 'Ce lieu n’est plus sur la carte' })).toBeOnTheScreen();
});
