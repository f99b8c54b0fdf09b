export { LessonScreen as default } from '../../src/screens/lesson/lesson-screen';
