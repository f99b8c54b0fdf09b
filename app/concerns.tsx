export { ConcernsScreen as default } from '../src/screens/traits/concerns-screen';
