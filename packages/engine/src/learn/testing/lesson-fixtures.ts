import type { Lesson, LessonStep, Tip } from '../../schemas/lesson';

export function createTestStep(overrides: Partial<LessonStep> = {}): LessonStep {
  return { title: 'Step', text: 'Text', startSeconds: null, durationSeconds: null, ...overrides };
}

export function createTestLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'lesson',
    kind: 'epic',
    title: 'Untitled',
    summary: '',
    result: '',
    caution: '',
    level: 'beginner',
    archetypeIds: [],
    goals: [],
    skinTypes: [],
    durationMin: 10,
    coverKey: null,
    videoKey: null,
    steps: [createTestStep(), createTestStep(), createTestStep()],
    productIds: [],
    authorName: '',
    authorRole: 'Tonelle starter guide',
    isAntiAging: false,
    published: true,
    ...overrides,
  };
}

export function createTestTip(overrides: Partial<Tip> = {}): Tip {
  return {
    id: 'tip',
    title: 'Tip',
    text: 'Text',
    lessonId: null,
    period: null,
    skinTypes: [],
    concerns: [],
    goals: [],
    isAntiAging: false,
    published: true,
    ...overrides,
  };
}
