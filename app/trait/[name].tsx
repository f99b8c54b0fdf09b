export { TraitScreen as default } from '../../src/screens/traits/trait-screen';
