import { screen } from 'expo-router/testing-library';

import { closeReportContract, listReportsContract } from '@domain/editor/editorContracts';

import { stubCallable } from '../../../../testing/app/fakeServer';
import { press, renderApp, TEST_USER } from '../../../../testing/app/renderApp';

const REPORT = {
  id: 'report-1',
  createdAt: 1000,
  subjectType: 'place',
  subjectId: 'bar',
  reason: 'policyProposal',
  message: '',
  proposedPolicy: { inside: true, terraceOnly: false, waterBowl: false, maxSize: null },
  subject: { name: 'Le Zinc', detail: '', isHidden: false },
};

async function renderInbox(overrides = {}) {
  let reports = [{ ...REPORT, ...overrides }];
  stubCallable(listReportsContract, () => ({ reports, totalCount: reports.length }));
  const closeReport = stubCallable(closeReportContract, () => {
    reports = [];
    return {};
  });
  await renderApp('/editor/reports', { user: { ...TEST_USER, isEditor: true } });
  return closeReport;
}

it('applies a proposed policy in one tap', async () => {
  const closeReport = await renderInbox();

  await press('Appliquer cet accueil');

  expect(closeReport).toHaveBeenCalledWith({ id: 'report-1', createdAt: 1000, shouldApplyAction: true });
  expect(screen.getByRole('heading', { name: 'Tout est en ordre' })).toBeOnTheScreen();
});

it('dismisses a report without its action', async () => {
  const closeReport = await renderInbox();

  await press('Ignorer');

  expect(closeReport).toHaveBeenCalledWith({ id: 'report-1', createdAt: 1000, shouldApplyAction: false });
});

it('hides a review only after a confirmation', async () => {
  const closeReport = await renderInbox({ subjectType: 'review', reason: 'spam', proposedPolicy: null });

  await press('Masquer l’avis');
  expect(closeReport).not.toHaveBeenCalled();
  await press('Masquer');

  expect(closeReport).toHaveBeenCalledTimes(1);
});

it('offers no action when the subject was deleted', async () => {
  await renderInbox({ subject: null });

  expect(screen.queryByRole('button', { name: 'Appliquer cet accueil' })).not.toBeOnTheScreen();
});

it('counts the reports that are not listed yet', async () => {
  stubCallable(listReportsContract, () => ({ reports: [REPORT], totalCount: 13 }));

  await renderApp('/editor/reports', { user: { ...TEST_USER, isEditor: true } });

  expect(screen.getByText('12 signalements plus récents suivront.')).toBeOnTheScreen();
});
