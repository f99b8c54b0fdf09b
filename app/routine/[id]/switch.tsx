export { SwitchProductScreen as default } from '../../../src/screens/routine/switch-product-screen';
