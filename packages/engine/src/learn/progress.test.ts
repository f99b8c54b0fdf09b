import { describe, expect, it } from 'vitest';
import { createCompletedProgress, createStepProgress, findLessonToContinue } from './progress';
import { createTestLesson } from './testing/lesson-fixtures';

const EARLIER = new Date('2027-03-01T08:00:00Z');
const LATER = new Date('2027-03-02T08:00:00Z');
const LESSONS = [
  createTestLesson({ id: 'blush' }),
  createTestLesson({ id: 'liner' }),
  createTestLesson({ id: 'jaw', kind: 'massage' }),
];

function createRecord(id: string, stepIndex: number, time: Date) {
  return { id, ...createStepProgress(undefined, stepIndex, time) };
}

describe('findLessonToContinue', () => {
  it('returns the most recently updated Epic with its step', () => {
    const records = [createRecord('blush', 1, EARLIER), createRecord('liner', 2, LATER)];

    expect(findLessonToContinue(LESSONS, records)).toMatchObject({ lesson: { id: 'liner' }, stepIndex: 2 });
  });

  it('skips a completed Epic', () => {
    const records = [createRecord('blush', 1, EARLIER), { id: 'liner', ...createCompletedProgress(LATER) }];

    expect(findLessonToContinue(LESSONS, records)?.lesson.id).toBe('blush');
  });

  it('resumes the replay of a completed Epic', () => {
    const record = { id: 'liner', ...createStepProgress(createCompletedProgress(EARLIER), 1, LATER) };

    expect(findLessonToContinue(LESSONS, [record])?.stepIndex).toBe(1);
  });

  it.each(['unpublished', 'jaw'])('returns null for progress on the lesson "%s"', (id) => {
    expect(findLessonToContinue(LESSONS, [createRecord(id, 1, LATER)])).toBeNull();
  });

  it('clamps the step index after an editor removed steps', () => {
    expect(findLessonToContinue(LESSONS, [createRecord('blush', 9, LATER)])?.stepIndex).toBe(2);
  });
});

describe('createStepProgress', () => {
  it('keeps the completion time during a replay', () => {
    const progress = createStepProgress(createCompletedProgress(EARLIER), 1, LATER);

    expect(progress.completedAt).toBe('2027-03-01T08:00:00.000Z');
  });
});
