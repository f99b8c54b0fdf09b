import { describe, expect, it } from 'vitest';
import {
  getMassagePosition,
  INITIAL_MASSAGE_TIMER,
  pauseTimer,
  resumeTimer,
  seekTimerToStep,
} from './massage-timer';
import { createTestStep } from './testing/lesson-fixtures';

const STEPS = [30, 45, 60].map((durationSeconds) => createTestStep({ durationSeconds }));
const RUNNING_TIMER = resumeTimer(INITIAL_MASSAGE_TIMER, 0);

describe('massage timer', () => {
  it.each([
    [0, 0, 30],
    [29_999, 0, 1],
    [30_000, 1, 45],
    [100_000, 2, 35],
  ])('at %d ms is on step %d with %d s remaining', (nowMs, stepIndex, stepRemainingSeconds) => {
    expect(getMassagePosition(RUNNING_TIMER, STEPS, nowMs)).toMatchObject({
      stepIndex,
      stepRemainingSeconds,
      isFinished: false,
    });
  });

  it('reports the remaining fraction of the step', () => {
    expect(getMassagePosition(RUNNING_TIMER, STEPS, 90_000).stepRemainingFraction).toBe(0.75);
  });

  it('finishes at the total duration', () => {
    expect(getMassagePosition(RUNNING_TIMER, STEPS, 135_000).isFinished).toBe(true);
  });

  it('excludes paused time', () => {
    const timer = resumeTimer(pauseTimer(RUNNING_TIMER, 10_000), 500_000);

    expect(getMassagePosition(timer, STEPS, 505_000).stepRemainingSeconds).toBe(15);
  });

  it('counts no negative time when the clock is set back', () => {
    expect(getMassagePosition(RUNNING_TIMER, STEPS, -60_000).stepRemainingSeconds).toBe(30);
  });

  it('keeps running after a seek', () => {
    const timer = seekTimerToStep(RUNNING_TIMER, STEPS, 2, 5000);

    expect(getMassagePosition(timer, STEPS, 15_000)).toMatchObject({
      stepIndex: 2,
      stepRemainingSeconds: 50,
    });
  });

  it('stays paused after a seek', () => {
    const timer = seekTimerToStep(INITIAL_MASSAGE_TIMER, STEPS, 1, 5000);

    expect(getMassagePosition(timer, STEPS, 15_000)).toMatchObject({
      stepIndex: 1,
      stepRemainingSeconds: 45,
    });
  });
});
