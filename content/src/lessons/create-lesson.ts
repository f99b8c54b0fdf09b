import type { Lesson } from '@tonelle/engine/schemas/lesson';

/** The duration of each step's chapter in a rendered starter video. */
export const CHAPTER_SECONDS = 8;

const SECONDS_PER_MINUTE = 60;
const READING_WORDS_PER_MINUTE = 180;

type LessonDraft<Step> = Pick<Lesson, 'id' | 'title' | 'summary' | 'level' | 'goals' | 'productIds'> &
  Partial<Pick<Lesson, 'result' | 'caution' | 'archetypeIds' | 'skinTypes' | 'isAntiAging'>> & {
    steps: Step[];
  };

interface ArticleSection {
  title: string;
  paragraphs: string[];
}

interface TimedStep {
  title: string;
  text: string;
  durationSeconds: number;
}

const LESSON_DEFAULTS = {
  result: '',
  caution: '',
  archetypeIds: [],
  skinTypes: [],
  authorName: '',
  authorRole: 'Tonelle starter guide',
  isAntiAging: false,
  published: true,
} satisfies Partial<Lesson>;

function createVideoLesson(kind: 'epic' | 'massage', draft: LessonDraft<TimedStep>): Lesson {
  const totalSeconds = draft.steps.reduce((sum, step) => sum + step.durationSeconds, 0);
  return {
    ...LESSON_DEFAULTS,
    ...draft,
    kind,
    durationMin: Math.round(totalSeconds / SECONDS_PER_MINUTE),
    coverKey: `covers/${draft.id}.webp`,
    videoKey: `videos/${draft.id}.mp4`,
    steps: draft.steps.map((step, index) => ({ ...step, startSeconds: index * CHAPTER_SECONDS })),
  };
}

export function createEpic(draft: LessonDraft<TimedStep>): Lesson {
  return createVideoLesson('epic', draft);
}

export function createMassage(draft: LessonDraft<TimedStep>): Lesson {
  return createVideoLesson('massage', draft);
}

export function createArticle(draft: LessonDraft<ArticleSection>): Lesson {
  const wordCount = draft.steps.flatMap((section) => section.paragraphs.join(' ').split(' ')).length;
  return {
    ...LESSON_DEFAULTS,
    ...draft,
    kind: 'article',
    durationMin: Math.ceil(wordCount / READING_WORDS_PER_MINUTE),
    coverKey: `covers/${draft.id}.webp`,
    videoKey: null,
    steps: draft.steps.map(({ title, paragraphs }) => ({
      title,
      text: paragraphs.join('\n\n'),
      startSeconds: null,
      durationSeconds: null,
    })),
  };
}
