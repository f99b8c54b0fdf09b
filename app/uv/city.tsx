export { CityScreen as default } from '../../src/screens/uv/city-screen';
