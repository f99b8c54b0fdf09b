export { ComparisonScreen as default } from '../../src/screens/check/comparison-screen';
