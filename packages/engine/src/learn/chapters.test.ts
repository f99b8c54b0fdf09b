import { describe, expect, it } from 'vitest';
import { findStepIndexAtTime, getChapter } from './chapters';
import { createTestStep } from './testing/lesson-fixtures';

const STEPS = [20, null, 300, 540].map((startSeconds) => createTestStep({ startSeconds }));

describe('getChapter', () => {
  it('ends a chapter at the next step that has a start time', () => {
    expect(getChapter(STEPS, 0, 720)).toEqual({ startSeconds: 20, endSeconds: 300 });
  });

  it('ends the last chapter with the video', () => {
    expect(getChapter(STEPS, 3, 720)).toEqual({ startSeconds: 540, endSeconds: 720 });
  });

  it('truncates a chapter to a shorter video', () => {
    expect(getChapter(STEPS, 2, 400)).toEqual({ startSeconds: 300, endSeconds: 400 });
  });

  it('returns null for a step without a start time', () => {
    expect(getChapter(STEPS, 1, 720)).toBeNull();
  });

  it('returns null for a chapter that starts after the video ends', () => {
    expect(getChapter(STEPS, 3, 400)).toBeNull();
  });
});

describe('findStepIndexAtTime', () => {
  it.each([
    [19.9, null],
    [20, 0],
    [299.9, 0],
    [300, 2],
    [9999, 3],
  ])('maps %d s to step %s', (timeSeconds, expectedIndex) => {
    expect(findStepIndexAtTime(STEPS, timeSeconds)).toBe(expectedIndex);
  });
});
