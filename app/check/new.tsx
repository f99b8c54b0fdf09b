export { NewCheckScreen as default } from '../../src/screens/check/new-check-screen';
