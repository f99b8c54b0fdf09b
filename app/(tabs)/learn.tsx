export { LearnScreen as default } from '../../src/screens/learn/learn-screen';
