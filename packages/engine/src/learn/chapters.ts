import type { LessonStep } from '../schemas/lesson';

export interface Chapter {
  startSeconds: number;
  endSeconds: number;
}

/** Returns null for a step without `startSeconds`, or whose chapter starts after the video ends. */
export function getChapter(
  steps: readonly LessonStep[],
  stepIndex: number,
  videoDurationSeconds: number,
): Chapter | null {
  const startSeconds = steps[stepIndex]?.startSeconds ?? null;
  if (startSeconds === null || startSeconds >= videoDurationSeconds) return null;
  const laterStartTimes = steps.slice(stepIndex + 1).flatMap((step) => step.startSeconds ?? []);
  return { startSeconds, endSeconds: Math.min(videoDurationSeconds, ...laterStartTimes) };
}

/** Returns the index of the step whose chapter contains `timeSeconds`, or null before the first chapter. */
export function findStepIndexAtTime(steps: readonly LessonStep[], timeSeconds: number): number | null {
  const stepIndex = steps
    .map((step) => step.startSeconds !== null && step.startSeconds <= timeSeconds)
    .lastIndexOf(true);
  return stepIndex === -1 ? null : stepIndex;
}
