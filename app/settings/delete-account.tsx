export { DeleteAccountScreen as default } from '../../src/screens/settings/delete-account-screen';
