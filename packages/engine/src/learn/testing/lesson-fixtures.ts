import { BLANK_ITEMS } from '../../admin/blank-items';
import type { Lesson, LessonStep, Tip } from '../../schemas/lesson';

export function createTestStep(overrides: Partial<LessonStep> = {}): LessonStep {
  return { title: 'Step', text: 'Text', startSeconds: null, durationSeconds: null, ...overrides };
}

export function createTestLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    ...BLANK_ITEMS.lessons,
    id: 'lesson',
    title: 'Untitled',
    steps: [createTestStep(), createTestStep(), createTestStep()],
    authorRole: 'Tonelle starter guide',
    isAntiAging: false,
    published: true,
    ...overrides,
  };
}

export function createTestTip(overrides: Partial<Tip> = {}): Tip {
  return {
    ...BLANK_ITEMS.tips,
    id: 'tip',
    title: 'Tip',
    text: 'Text',
    isAntiAging: false,
    published: true,
    ...overrides,
  };
}
