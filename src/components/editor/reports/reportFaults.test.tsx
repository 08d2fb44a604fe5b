import { screen } from 'expo-router/testing-library';
import { FunctionsError } from 'firebase/functions';

import { closeReportContract, listReportsContract } from '@domain/editor/editorContracts';

import { stubCallable } from '../../../../testing/app/fakeServer';
import { buildInboxReport, EDITOR, REPORTED_DOG } from '../../../../testing/editorRecords';
import { dropConnection, hangUntilTimeout, FAULT_TIMEOUT_MS } from '../../../../testing/app/connectionFaults';
import { advanceTime, press, pressTwice, renderApp } from '../../../../testing/app/renderApp';

const DOG_SUBJECT = { name: 'Pixel', detail: '', isHidden: false, dogs: [REPORTED_DOG] };

/** `openerName` is the button that opens the confirmation of an irreversible action. */
const ACTIONS = [
  { name: 'applying a policy', report: {}, submitName: 'Appliquer cet accueil' },
  { name: 'unpublishing a place', report: { reason: 'closed' }, submitName: 'Dépublier le lieu' },
  { name: 'resolving a report', report: {}, submitName: 'Traité' },
  {
    name: 'hiding a review',
    report: { subjectType: 'review', reason: 'spam' },
    openerName: 'Masquer l’avis',
    submitName: 'Masquer',
  },
  {
    name: 'hiding a dog',
    report: { subjectType: 'dog', reason: 'spam', subject: DOG_SUBJECT },
    openerName: 'Masquer le chien',
    submitName: 'Masquer',
  },
  {
    name: 'hiding the dogs of a user',
    report: { subjectType: 'user', reason: 'spam', subject: DOG_SUBJECT },
    openerName: 'Masquer ses chiens',
    submitName: 'Masquer',
  },
];

let reports;

async function prepareAction({ report, openerName }, respond) {
  reports = [buildInboxReport(report)];
  stubCallable(listReportsContract, () => ({ reports, totalCount: reports.length }));
  await renderApp('/editor/reports', { user: EDITOR });
  if (openerName) {
    await press(openerName);
  }
  return stubCallable(closeReportContract, respond);
}

describe.each(ACTIONS)('$name', (action) => {
  it('sends one request for a double tap', async () => {
    const closeReport = await prepareAction(action, hangUntilTimeout);

    await pressTwice(action.submitName);

    expect(closeReport).toHaveBeenCalledTimes(1);
  });

  it('says that the server does not answer after a timeout', async () => {
    await prepareAction(action, hangUntilTimeout);
    await press(action.submitName);

    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });

  it('repeats the same request after a dropped connection', async () => {
    const closeReport = await prepareAction(action, dropConnection);
    await press(action.submitName);

    await press(action.submitName);

    expect(closeReport.mock.calls).toEqual([closeReport.mock.calls[0], closeReport.mock.calls[0]]);
  });
});

it('removes a report that the server closed although its response was lost', async () => {
  await prepareAction(ACTIONS[0], () => {
    reports = [];
    return dropConnection();
  });

  await press('Appliquer cet accueil');

  expect(screen.getByRole('heading', { name: 'Tout est en ordre' })).toBeOnTheScreen();
});

it('explains the refusal of a report that is already closed', async () => {
  await prepareAction(ACTIONS[0], () =>
    Promise.reject(new FunctionsError('failed-precondition', '', { reason: 'reportChanged' })),
  );

  await press('Appliquer cet accueil');

  expect(screen.getByText('Ce signalement vient d’être modifié ou traité.')).toBeOnTheScreen();
});
