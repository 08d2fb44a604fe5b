export { computeMatches } from './computeMatches';
export { indexOwnerPosition } from './indexOwnerPosition';
