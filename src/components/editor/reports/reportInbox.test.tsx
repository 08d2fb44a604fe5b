import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { closeReportContract, listReportsContract } from '@domain/editor/editorContracts';

import { stubCallable } from '../../../../testing/app/fakeServer';
import { press, renderApp } from '../../../../testing/app/renderApp';
import { buildInboxReport, EDITOR, REPORTED_DOG } from '../../../../testing/editorRecords';

async function renderInbox(overrides = {}) {
  let reports = [buildInboxReport(overrides)];
  stubCallable(listReportsContract, () => ({ reports, totalCount: reports.length }));
  const closeReport = stubCallable(closeReportContract, () => {
    reports = [];
    return {};
  });
  await renderApp('/editor/reports', { user: EDITOR });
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
  stubCallable(listReportsContract, () => ({ reports: [buildInboxReport()], totalCount: 13 }));

  await renderApp('/editor/reports', { user: EDITOR });

  expect(screen.getByText('12 signalements plus récents suivront.')).toBeOnTheScreen();
});

describe('a report on a dog or a user', () => {
  const USER_SUBJECT = { name: 'Léo', detail: '', isHidden: false, dogs: [REPORTED_DOG] };
  const USER_REPORT = {
    subjectType: 'user',
    subjectId: 'leo',
    reason: 'spam',
    proposedPolicy: null,
    subject: USER_SUBJECT,
  };
  const DOG_REPORT = {
    ...USER_REPORT,
    subjectType: 'dog',
    subjectId: 'leo_0',
    subject: { ...USER_SUBJECT, name: 'Pixel', ownerName: 'Léo' },
  };

  it('shows the breed of each dog of the user', async () => {
    await renderInbox(USER_REPORT);

    expect(screen.getByText('Beagle')).toBeOnTheScreen();
  });

  it('names the owner of the dog', async () => {
    await renderInbox(DOG_REPORT);

    expect(screen.getByText('Vit chez Léo')).toBeOnTheScreen();
  });

  it('does not offer to hide the dogs of a user who has none', async () => {
    await renderInbox({ ...USER_REPORT, subject: { ...USER_SUBJECT, dogs: [] } });

    expect(screen.queryByRole('button', { name: 'Masquer ses chiens' })).not.toBeOnTheScreen();
  });

  it.each([USER_REPORT, DOG_REPORT])('shares the account of a $subjectType with its id', async (report) => {
    const share = jest.spyOn(Share, 'share').mockClear().mockResolvedValue({});
    await renderInbox(report);

    await press('Alerter l’administrateur');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Léo (leo)') });
  });
});
