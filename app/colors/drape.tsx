export { DrapingScreen as default } from '../../src/screens/colors/draping-screen';
