import { getReportId, type ReportFields } from '../../domain/reports/report';

const REPORT_INTERVAL_MS = 7 * 60 * 60 * 1000;

type ReportDraft = Omit<ReportFields, 'proposedPolicy'> & Partial<ReportFields>;

const REPORT_DRAFTS: ReportDraft[] = [
  {
    subjectType: 'place',
    subjectId: 'chez-marguerite',
    reason: 'policyProposal',
    message: 'Nous y avons déjeuné mardi avec notre cocker, en salle.',
    proposedPolicy: { inside: true, terraceOnly: false, waterBowl: true, maxSize: 'm' },
  },
  {
    subjectType: 'place',
    subjectId: 'la-cave-a-gaston',
    reason: 'dogsRefused',
    message: 'Refusés samedi soir, même en terrasse.',
  },
  {
    subjectType: 'place',
    subjectId: 'le-comptoir-des-tilleuls',
    reason: 'wrongInformation',
    message: 'Le restaurant ouvre aussi le dimanche midi.',
  },
  {
    subjectType: 'place',
    subjectId: 'parc-des-bastions',
    reason: 'wrongPosition',
    message: 'L’itinéraire mène à une grille fermée.',
  },
  {
    subjectType: 'place',
    subjectId: 'enclos-du-parc-liotard',
    reason: 'closed',
    message: 'Fermé pour réfection de la clôture.',
  },
  {
    subjectType: 'zone',
    subjectId: 'parc-gourgas',
    reason: 'wrongBoundary',
    message: 'Le trottoir côté école semble compris dans la zone.',
  },
  {
    subjectType: 'review',
    subjectId: 'review-la-cave-a-gaston-1',
    reason: 'spam',
    message: 'On dirait un avis écrit par un proche du gérant.',
  },
];

export function generateReports(now: number): { id: string }[] {
  return REPORT_DRAFTS.map((draft, index) => {
    const reporterId = `reviewer${index + 1}`;
    const report = { proposedPolicy: null, ...draft };
    const createdAt = now - (index + 1) * REPORT_INTERVAL_MS;
    return { ...report, id: getReportId(reporterId, report), reporterId, createdAt };
  });
}
