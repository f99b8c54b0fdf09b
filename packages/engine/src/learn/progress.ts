import type { MemberRecord } from '../schemas/collections';
import type { Lesson, LessonProgress } from '../schemas/lesson';

export type ProgressIndex = ReadonlyMap<string, LessonProgress>;

export interface ResumableLesson {
  lesson: Lesson;
  /** Zero-based, and within `lesson.steps`. */
  stepIndex: number;
}

export function indexProgress(records: readonly MemberRecord<'lessonProgress'>[]): ProgressIndex {
  return new Map(records.map((record) => [record.id, record]));
}

export function isLessonCompleted(progress: LessonProgress | undefined): boolean {
  return progress !== undefined && progress.completedAt !== null;
}

/**
 * Returns the step at which the member left an Epic, or null when there is nothing to resume.
 * The index is clamped, because an editor may have removed steps since.
 */
export function getResumeStepIndex(lesson: Lesson, progress: LessonProgress | undefined): number | null {
  if (lesson.kind !== 'epic' || progress === undefined) return null;
  if (progress.completedAt !== null && progress.stepIndex === 0) return null;
  return Math.min(progress.stepIndex, lesson.steps.length - 1);
}

/** Returns the unfinished Epic that the member worked on last. */
export function findLessonToContinue(
  lessons: readonly Lesson[],
  records: readonly MemberRecord<'lessonProgress'>[],
): ResumableLesson | null {
  const lessonsById = new Map(lessons.map((lesson) => [lesson.id, lesson]));
  const newestFirst = [...records].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  for (const record of newestFirst) {
    const lesson = lessonsById.get(record.id);
    if (lesson === undefined) continue;
    const stepIndex = getResumeStepIndex(lesson, record);
    if (stepIndex !== null) return { lesson, stepIndex };
  }
  return null;
}

/** Replaying a completed lesson keeps its `completedAt`. */
export function createStepProgress(
  previous: LessonProgress | undefined,
  stepIndex: number,
  now: Date,
): LessonProgress {
  return { stepIndex, updatedAt: now.toISOString(), completedAt: previous?.completedAt ?? null };
}

export function createCompletedProgress(now: Date): LessonProgress {
  return { stepIndex: 0, updatedAt: now.toISOString(), completedAt: now.toISOString() };
}
