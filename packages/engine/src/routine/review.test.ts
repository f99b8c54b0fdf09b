import { expect, it } from 'vitest';
import { createReview, isReviewOutdated } from './review';
import type { RoutineMember } from './skin-needs';
import { createRoutineMember } from './testing/routine-fixtures';

const MEMBER = createRoutineMember({ goals: ['hydration', 'even_tone'] });
const SAVED_REVIEW = createReview('first-scan', MEMBER);

it('is outdated by a rescan', () => {
  expect(isReviewOutdated(SAVED_REVIEW, createReview('second-scan', MEMBER))).toBe(true);
});

it.each<[string, Partial<RoutineMember>, boolean]>([
  ['a corrected skin type', { skinType: 'sensitive' }, true],
  ['a corrected concern', { concerns: [{ type: 'redness', severity: 'mild' }] }, true],
  ['another skill level', { skillLevel: 'advanced' }, true],
  ['the same goals in another order', { goals: ['even_tone', 'hydration'] }, false],
])('compares %s', (_, overrides, expectedResult) => {
  expect(isReviewOutdated(SAVED_REVIEW, createReview('first-scan', { ...MEMBER, ...overrides }))).toBe(
    expectedResult,
  );
});
