// One download for both screens. Loaded apart, all that they share would go into every seller's first download.
export { ReviewScreen } from '../queues/review-screen';
export { BoxScreen } from './box-screen';
