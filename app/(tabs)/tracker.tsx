export { TrackerScreen as default } from '../../src/screens/tracker/tracker-screen';
