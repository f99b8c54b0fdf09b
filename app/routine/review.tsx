export { ReviewScreen as default } from '../../src/screens/routine/review-screen';
