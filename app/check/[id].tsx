export { CheckDetailScreen as default } from '../../src/screens/check/check-detail-screen';
