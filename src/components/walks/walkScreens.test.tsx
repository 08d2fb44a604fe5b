import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { cancelWalkContract, proposeWalkContract, respondWalkContract } from '@domain/walks/walkContracts';

import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { dropConnection } from '../../../testing/app/connectionFaults';
import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildNetwork, buildWalk, INES, LEO } from '../../../testing/friendRecords';
import { buildPlace, buildRedZone, ZONE_CENTER } from '../../../testing/records';

jest.mock('@/services/walks/walkRecords');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'walk-1' }));

const CONTENT = {
  places: [buildPlace(), buildPlace({ id: 'banned', name: 'Parc Gourgas', ...ZONE_CENTER })],
  redZones: [buildRedZone()],
};

function openScreen(url, { walks = [], friends = [INES, LEO] } = {}) {
  stubNetwork(() => buildNetwork({ friends }));
  fetchUpcomingWalks.mockResolvedValue(walks);
  return renderApp(url, { user: TEST_USER, content: CONTENT });
}

/** Stubs a callable after which the server holds the walk with `overrides`. */
function stubChange(contract, overrides) {
  return stubCallable(contract, () => {
    fetchUpcomingWalks.mockResolvedValue([buildWalk(overrides)]);
    return null;
  });
}

describe('the form', () => {
  it('proposes a walk and opens it', async () => {
    await openScreen('/walks/new?friendId=leo');
    const propose = stubChange(proposeWalkContract, { hostId: 'camille', response: 'accepted' });
    await press(/^Lieu/);
    await press(/Parc des Bastions/);
    fireEvent.changeText(screen.getByLabelText('Petit mot (facultatif)'), 'Près des échecs');

    await press('Proposer la balade');

    expect(propose.mock.calls).toMatchObject([
      [{ placeId: 'place-1', inviteeIds: ['leo'], note: 'Près des échecs' }],
    ]);
    expect(screen.getByText('Proposée par vous')).toBeOnTheScreen();
  });

  it('asks for a place and a friend', async () => {
    await openScreen('/walks/new');

    await press('Proposer la balade');

    expect(screen.getByText('Choisissez un parc ou une plage.')).toBeOnTheScreen();
    expect(screen.getByText('Choisissez de 1 à 20 amis.')).toBeOnTheScreen();
  });

  it('rejects a place inside a red zone', async () => {
    await openScreen('/walks/new?placeId=banned&friendId=leo');

    await press('Proposer la balade');

    expect(screen.getByText(/Ce lieu est en zone rouge/)).toBeOnTheScreen();
  });

  it('keeps the choices when the connection is lost', async () => {
    const { setOnline } = await openScreen('/walks/new?placeId=place-1');
    await press('Inès', 'checkbox');
    await setOnline(false);

    await press('Proposer la balade');

    expect(screen.getByText(/^Connexion nécessaire/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Inès' })).toBeChecked();
  });

  it('sends the edits under the same walkId after a lost response', async () => {
    await openScreen('/walks/new?placeId=place-1&friendId=leo');
    const propose = stubCallable(proposeWalkContract, dropConnection);
    await press('Proposer la balade');

    await press('Inès', 'checkbox');
    await press('Proposer la balade');

    expect(propose.mock.calls).toMatchObject([
      [{ walkId: 'walk-1', inviteeIds: ['leo'] }],
      [{ walkId: 'walk-1', inviteeIds: ['leo', 'ines'] }],
    ]);
  });

  it('prompts a user without friends to scan', async () => {
    await openScreen('/walks/new', { friends: [] });

    expect(screen.getByRole('button', { name: 'Scanner un code' })).toBeOnTheScreen();
  });
});

describe('a walk', () => {
  it('is accepted from Network, which then offers directions', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openScreen('/friends?section=network', { walks: [buildWalk()] });
    stubChange(respondWalkContract, { response: 'accepted' });

    await press('J’y serai');
    await press('Itinéraire');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('46.2002,6.1448'));
  });

  it('is declined from its detail', async () => {
    await openScreen('/walks/walk-1', { walks: [buildWalk()] });
    const respond = stubChange(respondWalkContract, { response: 'declined' });

    await press('Pas cette fois');

    expect(respond).toHaveBeenCalledWith({ walkId: 'walk-1', response: 'declined' });
    expect(screen.getByText('Non')).toBeOnTheScreen();
  });

  it('shows an answer whose response was lost', async () => {
    await openScreen('/walks/walk-1', { walks: [buildWalk()] });
    fetchUpcomingWalks.mockResolvedValue([buildWalk({ response: 'declined' })]);
    stubCallable(respondWalkContract, dropConnection);

    await press('Pas cette fois');

    expect(screen.getByText('Non')).toBeOnTheScreen();
  });

  it('is cancelled by its host after a confirmation', async () => {
    await openScreen('/walks/walk-1', { walks: [buildWalk({ hostId: 'camille', response: 'accepted' })] });
    stubChange(cancelWalkContract, { hostId: 'camille', isCancelled: true });
    await press('Annuler la balade');

    fireEvent.press(screen.getAllByRole('button', { name: 'Annuler la balade' }).at(-1));
    await advanceTime();

    expect(screen.getByText('Ce rendez-vous n’aura pas lieu.')).toBeOnTheScreen();
  });

  it('is shared with its absolute date', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openScreen('/walks/walk-1', {
      walks: [buildWalk({ startsAt: Date.parse('2099-01-17T09:30:00Z') })],
    });

    await press(/Prévenez vos amis/);

    expect(share.mock.calls[0][0].message).toMatch(/Parc des Bastions\nSamedi 17 janvier à 10\sh\s30\n/);
  });

  it('says so when the invitation has been withdrawn', async () => {
    await openScreen('/walks/walk-1');

    expect(screen.getByRole('heading', { name: 'Balade introuvable' })).toBeOnTheScreen();
  });
});
