import { expect, it } from 'vitest';
import { BLANK_ITEMS } from '../admin/blank-items';
import type { SkinCondition } from '../routine/gentle-care';
import { createCatalogProduct } from '../routine/testing/routine-fixtures';
import type { AgeBand } from '../schemas/vocabulary';
import { listHarshLessonIds, listSuitableTips } from './suggestions';
import { createTestLesson } from './testing/lesson-fixtures';

const CONTENT = {
  products: [
    createCatalogProduct({ id: 'glycolic', category: 'exfoliant' }),
    createCatalogProduct({ id: 'cream', category: 'moisturizer' }),
  ],
  lessons: [
    createTestLesson({ id: 'peel', productIds: ['glycolic', 'cream'] }),
    createTestLesson({ id: 'moisturize', productIds: ['cream'] }),
    createTestLesson({ id: 'about-acids', kind: 'article', productIds: ['glycolic'] }),
  ],
  tips: ['peel', 'moisturize', null].map((lessonId) => ({
    ...BLANK_ITEMS.tips,
    isAntiAging: false,
    lessonId,
  })),
};

it.each<[string, AgeBand, SkinCondition | null, string[]]>([
  ['a teenager without a scan', '13-17', null, ['peel']],
  ['an adult with sensitive skin', '30-44', { skinType: 'sensitive', concerns: [] }, ['peel']],
  ['an adult with oily skin', '30-44', { skinType: 'oily', concerns: [] }, []],
])('lists the Epics that are too harsh for %s', (_, ageBand, skin, expectedIds) => {
  expect([...listHarshLessonIds(CONTENT, ageBand, skin)]).toEqual(expectedIds);
});

it('omits a tip that leads a teenager to an acid', () => {
  expect(listSuitableTips(CONTENT, '13-17', null).map(({ lessonId }) => lessonId)).toEqual([
    'moisturize',
    null,
  ]);
});
