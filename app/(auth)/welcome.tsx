export { WelcomeScreen as default } from '../../src/screens/auth/welcome-screen';
