import { describe, expect, it } from 'vitest';
import { buildLearningPath } from './path';
import { createCompletedProgress, indexProgress } from './progress';
import { rankLessons } from './ranking';
import { createTestLesson } from './testing/lesson-fixtures';

const RANKED_LESSONS = rankLessons(
  [
    createTestLesson({ id: 'advanced', level: 'advanced', goals: ['sculpting'] }),
    createTestLesson({ id: 'intermediate', level: 'intermediate' }),
    createTestLesson({ id: 'intermediate-goal', level: 'intermediate', goals: ['sculpting'] }),
    createTestLesson({ id: 'beginner' }),
    createTestLesson({ id: 'article', kind: 'article' }),
  ],
  { archetypeId: 'soft-autumn', skinType: 'dry', skillLevel: 'intermediate', goals: ['sculpting'] },
);

function buildPath(completedIds: string[]) {
  const records = completedIds.map((id) => ({ id, ...createCompletedProgress(new Date(0)) }));
  return buildLearningPath(RANKED_LESSONS, indexProgress(records), 'intermediate');
}

describe('buildLearningPath', () => {
  it('groups Epics from beginner to advanced, best match first', () => {
    const stageIds = buildPath([]).stages.map((stage) => stage.lessons.map(({ lesson }) => lesson.id));

    expect(stageIds).toEqual([['beginner'], ['intermediate-goal', 'intermediate'], ['advanced']]);
  });

  it('counts the completed Epics of each stage', () => {
    expect(buildPath(['intermediate', 'article']).stages.map((stage) => stage.completedCount)).toEqual([
      0, 1, 0,
    ]);
  });

  it.each([
    [[], 'intermediate-goal'],
    [['intermediate-goal'], 'intermediate'],
    [['intermediate-goal', 'intermediate'], 'advanced'],
    [['intermediate-goal', 'intermediate', 'advanced'], 'beginner'],
    [['intermediate-goal', 'intermediate', 'advanced', 'beginner'], undefined],
  ])('after completing %j selects %s', (completedIds, expectedId) => {
    expect(buildPath(completedIds).nextLesson?.lesson.id).toBe(expectedId);
  });

  it('passes over a skipped Epic', () => {
    const path = buildLearningPath(
      RANKED_LESSONS,
      indexProgress([]),
      'intermediate',
      new Set(['intermediate-goal']),
    );

    expect(path.nextLesson?.lesson.id).toBe('intermediate');
  });

  it('has no stage when there is no Epic', () => {
    expect(buildLearningPath([], indexProgress([]), 'beginner').stages).toEqual([]);
  });
});
