export { RoutineScreen as default } from '../../src/screens/routine/routine-screen';
