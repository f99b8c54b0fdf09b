export { RemindersScreen as default } from '../../src/screens/settings/reminders-screen';
