export { accountDeletionPage } from './accountDeletionPage';
export { deleteAccount } from './deleteAccount';
export { exportAccountData } from './exportAccountData';
export { openMagicLink } from './openMagicLink';
export { redeemMagicLink } from './redeemMagicLink';
export { requestMagicLink } from './requestMagicLink';
export { resumeAccountDeletion } from './resumeAccountDeletion';
