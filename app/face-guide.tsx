export { FaceGuideScreen as default } from '../src/screens/face-guide/face-guide-screen';
