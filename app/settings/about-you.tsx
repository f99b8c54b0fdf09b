export { AboutYouScreen as default } from '../../src/screens/settings/about-you-screen';
