export { cancelWalk } from './cancelWalk';
export { proposeWalk } from './proposeWalk';
export { respondWalk } from './respondWalk';
