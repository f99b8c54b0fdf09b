export { ScanHistoryScreen as default } from '../src/screens/scan-history/scan-history-screen';
