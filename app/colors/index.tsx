export { ColorGuideScreen as default } from '../../src/screens/colors/color-guide-screen';
