export { TabsLayout as default } from '../../src/screens/root/tabs-layout';
