export { LooksScreen as default } from '../../src/screens/looks/looks-screen';
