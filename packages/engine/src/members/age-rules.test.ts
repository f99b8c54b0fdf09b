import { describe, expect, it } from 'vitest';
import { createTestLesson, createTestTip } from '../learn/testing/lesson-fixtures';
import { createCatalogProduct } from '../routine/testing/routine-fixtures';
import type { ContentBundle } from '../schemas/content';
import { filterContentForAge } from './age-rules';

const CONTENT: ContentBundle = {
  archetypes: [],
  looks: [],
  products: [
    createCatalogProduct({ id: 'flagged', category: 'serum', isAntiAging: true }),
    createCatalogProduct({ id: 'unanswered', category: 'serum', isAntiAging: null }),
    createCatalogProduct({ id: 'unflagged', category: 'serum', targetConcerns: ['fine_lines'] }),
  ],
  lessons: [
    createTestLesson({ id: 'flagged', isAntiAging: true }),
    createTestLesson({ id: 'unanswered', isAntiAging: null }),
    createTestLesson({
      id: 'unflagged',
      goals: ['hydration', 'fine_lines'],
      productIds: ['flagged', 'unflagged'],
    }),
  ],
  tips: [
    createTestTip({ id: 'flagged', isAntiAging: true }),
    createTestTip({
      id: 'unflagged',
      lessonId: 'flagged',
      goals: ['hydration', 'fine_lines'],
      concerns: ['fine_lines'],
    }),
  ],
};

describe('filterContentForAge', () => {
  const minorContent = filterContentForAge(CONTENT, '13-17');

  it('returns the same bundle for an adult', () => {
    expect(filterContentForAge(CONTENT, '18-29')).toBe(CONTENT);
  });

  it.each(['products', 'lessons', 'tips'] as const)('omits anti-aging %s for a minor', (kind) => {
    expect(minorContent[kind].map((item) => item.id)).toEqual(['unflagged']);
  });

  it('unlinks a hidden product from a lesson', () => {
    expect(minorContent.lessons[0]?.productIds).toEqual(['unflagged']);
  });

  it('unlinks a hidden lesson from a tip', () => {
    expect(minorContent.tips[0]?.lessonId).toBeNull();
  });

  it('removes the fine lines tag from the remaining items', () => {
    expect(JSON.stringify(minorContent)).not.toContain('fine_lines');
  });

  it('omits an unflagged lesson that targets only fine lines', () => {
    const lessons = [createTestLesson({ goals: ['fine_lines'] })];

    expect(filterContentForAge({ ...CONTENT, lessons }, '13-17').lessons).toEqual([]);
  });

  it('omits an unflagged tip that targets only fine lines', () => {
    const tips = [createTestTip({ goals: ['fine_lines'] })];

    expect(filterContentForAge({ ...CONTENT, tips }, '13-17').tips).toEqual([]);
  });
});
