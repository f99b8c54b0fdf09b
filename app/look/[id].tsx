export { LookScreen as default } from '../../src/screens/looks/look-screen';
