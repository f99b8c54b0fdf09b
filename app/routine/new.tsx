export { NewStepScreen as default } from '../../src/screens/routine/new-step-screen';
