import { buildArticle, buildEvent, buildPromotion } from '../contentRecords';
import { buildPlace, buildRedZone } from '../records';

const POLICY = { inside: true, terraceOnly: false, waterBowl: true, maxSize: 'm' };
const OTHER_USER = { userId: 'unknownUser' };

function buildSave(kind, { id, updatedAt, editVersion, ratingSum, ratingCount, ...fields }) {
  return { kind, id: 'unknown-record', expectedVersion: 1, fields };
}

/** Well-formed inputs of each callable, whose ids name no stored document. */
export const VALID_INPUTS = {
  acceptQr: [{ payload: 'dogapp:friend:unknownUser:a1b2' }],
  applyImport: [{ jobId: 'unknown-job', sliceIndex: 0 }],
  blockUser: [OTHER_USER],
  cancelRequest: [OTHER_USER],
  cancelWalk: [{ walkId: 'unknown-walk' }],
  closeReport: [{ id: 'unknown-report', createdAt: 1, shouldApplyAction: false }],
  computeMatches: [{ dogId: 'unknownUser_0', cursor: '80:500:unknownUser_1' }],
  convertArticleBody: [{ body: 'Texte', targetFormat: 'html' }],
  createQrPayload: [null],
  deleteAccount: [null],
  deleteRating: [{ placeId: 'unknown-place', expectedReviewId: 'unknown-review' }],
  exportAccountData: [null],
  exportPlaces: [{}],
  getServerTime: [null],
  listNetwork: [null],
  listRelations: [null],
  listReports: [{}],
  listReviews: [{ placeId: 'unknown-place', cursor: { publishedAt: 1, reviewId: 'unknown-review' } }],
  previewImport: [{ kind: 'places', fileBase64: '', category: 'park', headerRow: 1, swapCoordinates: false }],
  proposeWalk: [
    { walkId: 'unknown-walk', placeId: 'unknown-place', startsAt: 1, note: '', inviteeIds: ['unknownUser'] },
  ],
  redeemMagicLink: [{ token: 'a'.repeat(64) }],
  removeFriend: [OTHER_USER],
  requestMagicLink: [{ email: 'unknown@example.org' }],
  respondRequest: [{ friendshipId: 'unknown_friendship', response: 'accept' }],
  respondWalk: [{ walkId: 'unknown-walk', response: 'accepted' }],
  resumeAccountDeletion: [null],
  saveContent: [
    buildSave('places', buildPlace({ policy: POLICY, photos: [`servePhoto/${'a'.repeat(20)}`] })),
    buildSave('redZones', buildRedZone()),
    buildSave('promotions', buildPromotion()),
    buildSave('events', buildEvent()),
    buildSave('infoArticles', buildArticle()),
  ],
  searchAddress: [{ query: 'parc' }],
  submitRating: [{ placeId: 'unknown-place', expectedFields: { stars: 4, comment: '' } }],
  submitReport: [
    {
      reporterId: 'unknownUser',
      subjectType: 'place',
      subjectId: 'unknown-place',
      reason: 'policyProposal',
      message: '',
      proposedPolicy: POLICY,
    },
  ],
  unblockUser: [OTHER_USER],
  uploadPhoto: [{ subject: 'dog', jpegBase64: 'AAAA' }],
};

/** The paths of the fields that a caller may omit. */
export const OPTIONAL_FIELDS = {
  computeMatches: ['cursor'],
  deleteRating: ['expectedReviewId'],
  listReviews: ['cursor'],
  previewImport: ['category', 'headerRow', 'swapCoordinates'],
  submitRating: ['expectedFields'],
};
