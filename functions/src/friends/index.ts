export { acceptQr } from './acceptQr';
export { blockUser } from './blockUser';
export { cancelRequest } from './cancelRequest';
export { createQrPayload } from './createQrPayload';
export { listNetwork } from './listNetwork';
export { removeFriend } from './removeFriend';
export { respondRequest } from './respondRequest';
export { unblockUser } from './unblockUser';
