import { TEST_USER } from './app/renderApp';

export const EDITOR = { ...TEST_USER, isEditor: true };

export const REPORTED_DOG = { id: 'leo_0', name: 'Pixel', breed: 'Beagle', photoUrl: null };

export function buildInboxReport(overrides = {}) {
  return {
    id: 'report-1',
    createdAt: 1000,
    subjectType: 'place',
    subjectId: 'bar',
    reason: 'policyProposal',
    message: '',
    proposedPolicy: { inside: true, terraceOnly: false, waterBowl: false, maxSize: null },
    subject: { name: 'Le Zinc', detail: '', isHidden: false },
    ...overrides,
  };
}
