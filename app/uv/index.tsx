export { UvScreen as default } from '../../src/screens/uv/uv-screen';
