export { CreditsScreen as default } from '../../src/screens/settings/credits-screen';
