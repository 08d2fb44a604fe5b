export { deleteRating } from './deleteRating';
export { listReviews } from './listReviews';
export { submitRating } from './submitRating';
