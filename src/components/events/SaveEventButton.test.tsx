import { screen } from '@testing-library/react-native';

import { sendSaveChange } from '@/services/backend/events';
import { withTimeout } from '@/services/withTimeout';

import { NETWORK_ERROR } from '../../../testing/app/fakeAccounts';
import { stubSavedEvents } from '../../../testing/app/fakeSavedEvents';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildEvent } from '../../../testing/contentRecords';

jest.mock('@/services/backend/events');

const EVENT = buildEvent();
const SAVE_LABEL = /^Enregistrer «/;
const UNSAVE_LABEL = /^Retirer «/;
const PENDING_TAG = 'Sera synchronisé';
const TIMEOUT_MS = 1000;
const FIRST_RETRY_MS = 2000;

const FAULTS = [
  ['a dropped connection', () => Promise.reject(NETWORK_ERROR)],
  ['a timeout', () => withTimeout(new Promise(() => undefined), TIMEOUT_MS)],
  ['a lost response', (sendRequest) => sendRequest().then(() => Promise.reject(NETWORK_ERROR))],
];

function injectFault(fault) {
  const sendToServer = sendSaveChange.getMockImplementation();
  sendSaveChange.mockImplementationOnce((...parameters) => fault(() => sendToServer(...parameters)));
}

describe.each([
  { name: 'saving', savedEvents: [], label: SAVE_LABEL, expectedLabel: UNSAVE_LABEL },
  { name: 'unsaving', savedEvents: [EVENT], label: UNSAVE_LABEL, expectedLabel: SAVE_LABEL },
])('$name an event', ({ savedEvents, label, expectedLabel }) => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00+01:00') });
    stubSavedEvents(savedEvents);
    await renderApp('/events', { content: { events: [EVENT] }, user: TEST_USER });
  });

  it('applies the change for a double tap, without reverting it', async () => {
    await press(label);
    await press(expectedLabel);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it.each(FAULTS)('shows the change as pending after %s', async (_name, fault) => {
    injectFault(fault);

    await press(label);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.getByText(PENDING_TAG)).toBeOnTheScreen();
  });

  it.each(FAULTS)('completes the change on the retry after %s', async (_name, fault) => {
    injectFault(fault);
    await press(label);

    await advanceTime(TIMEOUT_MS + FIRST_RETRY_MS);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_TAG)).toBeNull();
  });
});
