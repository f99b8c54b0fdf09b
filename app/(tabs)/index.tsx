export { NotFoundScreen as default } from '../../src/screens/root/not-found-screen';
