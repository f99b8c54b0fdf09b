export { EditStepScreen as default } from '../../../src/screens/routine/edit-step-screen';
