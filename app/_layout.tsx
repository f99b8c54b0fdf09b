export { ErrorScreen as ErrorBoundary } from '../src/screens/root/error-screen';
export { RootLayout as default } from '../src/screens/root/root-layout';
