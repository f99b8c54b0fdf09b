import { z } from 'zod';
import {
  antiAgingAnswerCheck,
  contentIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  mediaKeySchema,
  timestampSchema,
} from './primitives';
import { CONCERN_TYPES, GOALS, LESSON_KINDS, PERIODS, SKILL_LEVELS, SKIN_TYPES } from './vocabulary';

const MAX_STEP_COUNT = 40;
export const MAX_LESSON_PRODUCT_COUNT = 20;

/** A step of an Epic or a massage, or a section of an article. */
const lessonStepSchema = z.object({
  title: createRequiredTextSchema(100),
  /** Plain text; a blank line separates paragraphs. */
  text: createRequiredTextSchema(4000),
  /** Where the step's video chapter starts. It ends where the next chapter starts, or with the video. */
  startSeconds: z.number().min(0).max(86_400).nullable(),
  /** How long the member spends on the step; the massage timer runs on it. */
  durationSeconds: z.int().min(5).max(3600).nullable(),
});
export type LessonStep = z.infer<typeof lessonStepSchema>;

function hasAscendingChapters(steps: LessonStep[]): boolean {
  const startTimes = steps.flatMap((step) => step.startSeconds ?? []);
  return startTimes.every((startSeconds, index) => startSeconds > (startTimes[index - 1] ?? -1));
}

export const lessonSchema = z
  .object({
    id: contentIdSchema,
    kind: z.enum(LESSON_KINDS),
    title: createRequiredTextSchema(100),
    summary: createTextSchema(400),
    /** The one visible result to aim for. */
    result: createTextSchema(300),
    /** When to skip the lesson or take care. */
    caution: createTextSchema(400),
    level: z.enum(SKILL_LEVELS),
    /** An empty list matches everyone. */
    archetypeIds: z.array(contentIdSchema).max(50),
    goals: z.array(z.enum(GOALS)).max(GOALS.length),
    /** An empty list suits everyone. */
    skinTypes: z.array(z.enum(SKIN_TYPES)).max(SKIN_TYPES.length),
    durationMin: z.int().min(1).max(120),
    coverKey: mediaKeySchema.nullable(),
    videoKey: mediaKeySchema.nullable(),
    steps: z
      .array(lessonStepSchema)
      .min(1, 'Add at least one step')
      .max(MAX_STEP_COUNT)
      .refine(hasAscendingChapters, 'Each chapter must start after the one before it'),
    productIds: z.array(contentIdSchema).max(MAX_LESSON_PRODUCT_COUNT),
    authorName: createTextSchema(80),
    authorRole: createRequiredTextSchema(80),
    isAntiAging: z.boolean().nullable(),
    published: z.boolean(),
  })
  .check(antiAgingAnswerCheck)
  .refine(
    (lesson) => lesson.kind !== 'massage' || lesson.steps.every((step) => step.durationSeconds !== null),
    {
      path: ['steps'],
      error: 'Give every massage step a duration',
    },
  );
export type Lesson = z.infer<typeof lessonSchema>;

/** The record id is the lesson id. */
export const lessonProgressSchema = z.object({
  stepIndex: z.int().min(0).max(MAX_STEP_COUNT),
  updatedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

/** Empty targeting lists and a null `period` match everyone at any time. */
export const tipSchema = z
  .object({
    id: contentIdSchema,
    title: createRequiredTextSchema(60),
    text: createRequiredTextSchema(240),
    lessonId: contentIdSchema.nullable(),
    period: z.enum(PERIODS).nullable(),
    skinTypes: z.array(z.enum(SKIN_TYPES)).max(SKIN_TYPES.length),
    concerns: z.array(z.enum(CONCERN_TYPES)).max(CONCERN_TYPES.length),
    goals: z.array(z.enum(GOALS)).max(GOALS.length),
    isAntiAging: z.boolean().nullable(),
    published: z.boolean(),
  })
  .check(antiAgingAnswerCheck);
export type Tip = z.infer<typeof tipSchema>;
