export { DownloadsScreen as default } from '../src/screens/downloads/downloads-screen';
