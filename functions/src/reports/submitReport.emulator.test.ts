import { getReportId, getReportReasons, reportFieldsSchema } from '../../../domain/reports/report';
import { createId, insertUser, readRecord } from '../../../testing/emulator/admin';
import { runCallable } from '../../../testing/emulator/inProcessFunctions';

const POLICY = { inside: true, terraceOnly: false, waterBowl: true, maxSize: null };

let reporter;
let report;

beforeEach(async () => {
  reporter = await insertUser();
  report = {
    reporterId: reporter.userId,
    subjectType: 'place',
    subjectId: createId(),
    reason: 'closed',
    message: '',
    proposedPolicy: null,
  };
});

function submitReport(overrides = {}, caller = reporter) {
  return runCallable('submitReport', caller, { ...report, ...overrides });
}

function readReport(overrides = {}) {
  return readRecord(`reports/${getReportId(reporter.userId, { ...report, ...overrides })}`);
}

async function submitDistinctReports(reportCount) {
  for (let index = 0; index < reportCount; index += 1) {
    await submitReport({ subjectId: createId() });
  }
}

it.each(
  reportFieldsSchema.shape.subjectType.options.flatMap((subjectType) =>
    getReportReasons(subjectType, subjectType === 'place').map((reason) => [subjectType, reason]),
  ),
)('stores a report on a %s for the reason %s', async (subjectType, reason) => {
  const fields = { subjectType, reason, proposedPolicy: reason === 'policyProposal' ? POLICY : null };

  await submitReport(fields);

  expect(await readReport(fields)).toMatchObject({ ...report, ...fields });
});

it('replaces the open report on the same subject for the same reason', async () => {
  await submitReport();

  await submitReport({ message: 'En travaux.' });

  expect(await readReport()).toMatchObject({ message: 'En travaux.' });
});

it('rejects the 31st report of a day', async () => {
  await submitDistinctReports(30);

  await expect(submitReport()).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { reason: 'rateLimited' },
  });
});

it('accepts a replay of the 30th report', async () => {
  await submitDistinctReports(29);
  await submitReport();

  await expect(submitReport()).resolves.toEqual({});
});

it('rejects a guest', async () => {
  await expect(runCallable('submitReport', undefined, report)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('rejects the reporterId of another user', async () => {
  await expect(submitReport({}, await insertUser())).rejects.toMatchObject({ code: 'permission-denied' });
});

it.each([
  ['a policy with another reason', { proposedPolicy: POLICY }],
  ['a proposal without a policy', { reason: 'policyProposal' }],
  ['a message of 501 characters', { message: 'a'.repeat(501) }],
])('rejects %s', async (_description, overrides) => {
  await expect(submitReport(overrides)).rejects.toMatchObject({ code: 'invalid-argument' });
});
