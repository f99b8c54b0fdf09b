export { StepScreen as default } from '../../../src/screens/routine/step-screen';
