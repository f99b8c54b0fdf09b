export { ScanScreen as default } from '../src/screens/scan/scan-screen';
