import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { fetchEvent, sendSaveChange } from '@/services/backend/events';
import { queryClient } from '@/services/queryClient';
import { setSessionUser } from '@/stores/session';

import { stubSavedEvents } from '../../../testing/app/fakeSavedEvents';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildEvent } from '../../../testing/contentRecords';

jest.mock('@/services/backend/events');

const NOW = Date.parse('2027-01-10T12:00:00+01:00');
const WALK = buildEvent();
const TALK = buildEvent({
  id: 'talk',
  type: 'seminar',
  title: 'Langage canin',
  startsAt: NOW - 1,
  endsAt: NOW + 30_000,
});
const PAST = buildEvent({ id: 'past', title: 'Balade de Noël', startsAt: NOW - 2, endsAt: NOW - 1 });
const WITHDRAWN = buildEvent({ id: 'withdrawn', title: 'Nuit du flair', active: false });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  stubSavedEvents();
});

function openAgenda(events, url = '/events', options = {}) {
  return renderApp(url, { content: { events }, user: TEST_USER, ...options });
}

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /^(Enregistrer|Retirer) «/ })
    .map(({ props }) => /«\s(.*)\s»/.exec(props.accessibilityLabel ?? props['aria-label'])[1]);
}

describe('upcoming', () => {
  it('lists events by date, with the one under way and without the past one', async () => {
    await openAgenda([WALK, PAST, TALK]);

    expect(listTitles()).toEqual(['Langage canin', 'Grande balade']);
  });

  it('removes an event that ends with the list open', async () => {
    await openAgenda([WALK, TALK]);

    await advanceTime(30_000);

    expect(listTitles()).toEqual(['Grande balade']);
  });

  it('filters by type', async () => {
    await openAgenda([WALK, TALK]);

    await press('Sorties', 'radio');

    expect(listTitles()).toEqual(['Grande balade']);
  });

  it('says when there is no event', async () => {
    await openAgenda([]);

    expect(screen.getByText('Rien à l’agenda')).toBeOnTheScreen();
  });
});

describe('saved', () => {
  it('labels past and withdrawn events, also after an offline restart', async () => {
    stubSavedEvents([PAST, WITHDRAWN]);
    await openAgenda([]);
    screen.unmount();
    queryClient.clear();
    await openAgenda([], '/events', { isOnline: false });

    await press('Enregistrés', 'radio');

    expect(screen.getByRole('button', { name: /Passé/ })).toHaveTextContent(/Balade de Noël/);
    expect(screen.getByRole('button', { name: /Annulé/ })).toHaveTextContent(/Nuit du flair/);
  });

  it('marks an offline save until the connection returns', async () => {
    const { setOnline } = await openAgenda([WALK]);
    await setOnline(false);

    await press('Enregistrer « Grande balade »');
    expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
    await setOnline(true);

    expect(screen.queryByText('Sera synchronisé')).toBeNull();
    expect(screen.getByRole('button', { name: 'Retirer « Grande balade »' })).toBeOnTheScreen();
  });

  it('ends unsaved after an offline save and unsave', async () => {
    const { setOnline } = await openAgenda([WALK]);
    await setOnline(false);
    await press('Enregistrer « Grande balade »');
    await advanceTime(1000);
    await press('Retirer « Grande balade »');

    await setOnline(true);
    await press('Enregistrés', 'radio');

    expect(screen.getByText('Aucun événement enregistré')).toBeOnTheScreen();
  });

  it('undoes a save that the server refuses', async () => {
    sendSaveChange.mockRejectedValue(new FirebaseError('failed-precondition', 'Refused'));
    await openAgenda([WALK]);

    await press('Enregistrer « Grande balade »');

    expect(screen.getByText(/l’envoi a été refusé/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enregistrer « Grande balade »' })).toBeOnTheScreen();
  });

  it('sends a guest to sign-in', async () => {
    await openAgenda([WALK], '/events', { user: null });

    await press('Enregistrer « Grande balade »');

    expect(screen.getByLabelText('Adresse e-mail')).toBeOnTheScreen();
  });

  it('removes the copy on the device at sign-out', async () => {
    stubSavedEvents([PAST]);
    await openAgenda([]);

    act(() => setSessionUser(null));
    await advanceTime();

    expect(await AsyncStorage.getAllKeys()).not.toContain('cabot/savedEvents/camille/v1');
  });
});

describe('detail', () => {
  it('shows the date and the hours in the time zone of the city', async () => {
    await openAgenda([WALK], '/events/event-1');

    expect(screen.getByText('Samedi 16 janvier 2027')).toBeOnTheScreen();
    expect(screen.getByText('De 10 h à 12 h 30')).toBeOnTheScreen();
  });

  it('shows both days of an event that spans the change to summer time', async () => {
    const period = {
      startsAt: Date.parse('2027-03-27T19:00:00Z'),
      endsAt: Date.parse('2027-03-28T08:00:00Z'),
    };
    await openAgenda([buildEvent(period)], '/events/event-1');

    expect(screen.getByText('Du samedi 27 au dimanche 28 mars 2027')).toBeOnTheScreen();
    expect(screen.getByText('Début à 20 h, fin le dernier jour à 10 h')).toBeOnTheScreen();
  });

  it('keeps a past event on screen after an offline unsave', async () => {
    stubSavedEvents([PAST]);
    const { setOnline } = await openAgenda([]);
    await press('Enregistrés', 'radio');
    await setOnline(false);
    fetchEvent.mockRejectedValue(new FirebaseError('unknown', 'Network request failed'));
    await press(/Passé/);

    await press('Enregistré. Retirer de vos événements');

    expect(screen.getByRole('heading', { name: 'Balade de Noël' })).toBeOnTheScreen();
  });

  it('shares a calendar file', async () => {
    const { shareFile } = await openAgenda([WALK], '/events/event-1');

    await press('Ajouter au calendrier');

    expect(shareFile).toHaveBeenCalledWith({
      fileName: 'evenement-cabot.ics',
      mimeType: 'text/calendar',
      content: expect.stringContaining('DTSTART:20270116T090000Z'),
    });
  });

  it('reports a share sheet that fails', async () => {
    const { shareFile } = await openAgenda([WALK], '/events/event-1');
    shareFile.mockRejectedValue(new Error('Sharing is unavailable'));

    await press('Ajouter au calendrier');

    expect(screen.getByText('L’événement n’a pas pu être partagé. Réessayez.')).toBeOnTheScreen();
  });

  it('shows a withdrawn event opened by a link as cancelled, without the calendar action', async () => {
    fetchEvent.mockResolvedValue(WITHDRAWN);

    await openAgenda([], '/events/withdrawn');

    expect(screen.getByText('Annulé')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ajouter au calendrier' })).toBeNull();
  });
});
