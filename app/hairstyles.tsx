export { HairstylesScreen as default } from '../src/screens/hairstyles/hairstyles-screen';
