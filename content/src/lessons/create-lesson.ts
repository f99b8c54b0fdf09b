import { estimateDurationMin } from '@tonelle/engine/learn/duration';
import type { Lesson } from '@tonelle/engine/schemas/lesson';

/** The duration of each step's chapter in a rendered starter video. */
export const CHAPTER_SECONDS = 8;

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
  const steps = draft.steps.map((step, index) => ({ ...step, startSeconds: index * CHAPTER_SECONDS }));
  return {
    ...LESSON_DEFAULTS,
    ...draft,
    kind,
    durationMin: estimateDurationMin({ kind, steps }),
    coverKey: `covers/${draft.id}.webp`,
    videoKey: `videos/${draft.id}.mp4`,
    steps,
  };
}

export function createEpic(draft: LessonDraft<TimedStep>): Lesson {
  return createVideoLesson('epic', draft);
}

export function createMassage(draft: LessonDraft<TimedStep>): Lesson {
  return createVideoLesson('massage', draft);
}

export function createArticle(draft: LessonDraft<ArticleSection>): Lesson {
  const steps = draft.steps.map(({ title, paragraphs }) => ({
    title,
    text: paragraphs.join('\n\n'),
    startSeconds: null,
    durationSeconds: null,
  }));
  return {
    ...LESSON_DEFAULTS,
    ...draft,
    kind: 'article',
    durationMin: estimateDurationMin({ kind: 'article', steps }),
    coverKey: `covers/${draft.id}.webp`,
    videoKey: null,
    steps,
  };
}
