import { millisecondsInSecond } from 'date-fns/constants';
import type { LessonStep } from '../schemas/lesson';

/** Elapsed time derives from the wall clock, so it stays correct while the app receives no timer events. */
export interface MassageTimer {
  /** Time accumulated before `resumedAtMs`. */
  elapsedMs: number;
  /** Epoch time of the last start or resume; null while paused. */
  resumedAtMs: number | null;
}

export interface MassagePosition {
  stepIndex: number;
  /** Rounded up, so it is 0 only when the massage is finished. */
  stepRemainingSeconds: number;
  /** From 1 at the start of the step to 0 at its end. */
  stepRemainingFraction: number;
  isFinished: boolean;
}

export const INITIAL_MASSAGE_TIMER: MassageTimer = { elapsedMs: 0, resumedAtMs: null };

function getStepDurationMs(step: LessonStep): number {
  return (step.durationSeconds ?? 0) * millisecondsInSecond;
}

function getElapsedMs(timer: MassageTimer, nowMs: number): number {
  return timer.elapsedMs + (timer.resumedAtMs === null ? 0 : Math.max(0, nowMs - timer.resumedAtMs));
}

export function pauseTimer(timer: MassageTimer, nowMs: number): MassageTimer {
  return { elapsedMs: getElapsedMs(timer, nowMs), resumedAtMs: null };
}

export function resumeTimer(timer: MassageTimer, nowMs: number): MassageTimer {
  return { elapsedMs: getElapsedMs(timer, nowMs), resumedAtMs: nowMs };
}

/** Moves to the start of `stepIndex`. A paused timer stays paused, and `steps.length` finishes the massage. */
export function seekTimerToStep(
  timer: MassageTimer,
  steps: readonly LessonStep[],
  stepIndex: number,
  nowMs: number,
): MassageTimer {
  const elapsedMs = steps.slice(0, stepIndex).reduce((sum, step) => sum + getStepDurationMs(step), 0);
  return { elapsedMs, resumedAtMs: timer.resumedAtMs === null ? null : nowMs };
}

export function getMassagePosition(
  timer: MassageTimer,
  steps: readonly LessonStep[],
  nowMs: number,
): MassagePosition {
  let remainingMs = -getElapsedMs(timer, nowMs);
  for (const [stepIndex, step] of steps.entries()) {
    remainingMs += getStepDurationMs(step);
    if (remainingMs > 0) {
      return {
        stepIndex,
        stepRemainingSeconds: Math.ceil(remainingMs / millisecondsInSecond),
        stepRemainingFraction: remainingMs / getStepDurationMs(step),
        isFinished: false,
      };
    }
  }
  return { stepIndex: steps.length - 1, stepRemainingSeconds: 0, stepRemainingFraction: 0, isFinished: true };
}
