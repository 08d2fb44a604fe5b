const MODULE_LOADERS: Record<string, () => unknown> = {
  accountDeletionPage: () => require('./accounts/accountDeletionPage'),
  deleteAccount: () => require('./accounts/deleteAccount'),
  exportAccountData: () => require('./accounts/exportAccountData'),
  openMagicLink: () => require('./accounts/openMagicLink'),
  redeemMagicLink: () => require('./accounts/redeemMagicLink'),
  requestMagicLink: () => require('./accounts/requestMagicLink'),
  resumeAccountDeletion: () => require('./accounts/resumeAccountDeletion'),
  getServerTime: () => require('./clock/getServerTime'),
  processDogWrite: () => require('./dogs/processDogWrite'),
  closeReport: () => require('./editor/closeReport'),
  convertArticleBody: () => require('./editor/convertArticleBody'),
  listReports: () => require('./editor/listReports'),
  saveContent: () => require('./editor/saveContent'),
  acceptQr: () => require('./friends/acceptQr'),
  blockUser: () => require('./friends/blockUser'),
  cancelRequest: () => require('./friends/cancelRequest'),
  createQrPayload: () => require('./friends/createQrPayload'),
  listNetwork: () => require('./friends/listNetwork'),
  listRelations: () => require('./friends/listRelations'),
  removeFriend: () => require('./friends/removeFriend'),
  respondRequest: () => require('./friends/respondRequest'),
  unblockUser: () => require('./friends/unblockUser'),
  applyImport: () => require('./import/applyImport'),
  exportPlaces: () => require('./import/exportPlaces'),
  previewImport: () => require('./import/previewImport'),
  computeMatches: () => require('./matches/computeMatches'),
  indexOwnerPosition: () => require('./matches/indexOwnerPosition'),
  servePhoto: () => require('./photos/servePhoto'),
  uploadPhoto: () => require('./photos/uploadPhoto'),
  deleteRating: () => require('./ratings/deleteRating'),
  listReviews: () => require('./ratings/listReviews'),
  submitRating: () => require('./ratings/submitRating'),
  submitReport: () => require('./reports/submitReport'),
  searchAddress: () => require('./search/searchAddress'),
  cancelWalk: () => require('./walks/cancelWalk'),
  proposeWalk: () => require('./walks/proposeWalk'),
  respondWalk: () => require('./walks/respondWalk'),
};

// An instance of a function reads only its own export, so it loads only its own module and libraries.
// Deployment reads every export.
for (const [name, loadModule] of Object.entries(MODULE_LOADERS)) {
  Object.defineProperty(exports, name, {
    enumerable: true,
    get: () => (loadModule() as Record<string, unknown>)[name],
  });
}
