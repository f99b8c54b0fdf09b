import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSearchIndex, searchLessons } from './search';
import { createTestLesson, createTestStep } from './testing/lesson-fixtures';

const INDEX = createSearchIndex(
  [
    createTestLesson({
      id: 'lip',
      title: 'A crème lip',
      steps: [createTestStep({ text: 'Don’t skip sunscreen. Use a brush and a half pump of moisturizer.' })],
    }),
    createTestLesson({ id: 'gua-sha', title: 'Gua sha basics', kind: 'massage' }),
    createTestLesson({ id: 'de-puff', title: 'Morning de-puff', goals: ['sculpting'] }),
    createTestLesson({ id: 'sunscreen', title: 'Sunscreen (SPF 50+)' }),
    createTestLesson({ id: 'cyrillic', title: 'Вечерний уход' }),
  ].map((lesson) => ({ lesson })),
);

function searchIds(query: string) {
  return searchLessons(INDEX, query).map(({ lesson }) => lesson.id);
}

describe('searchLessons', () => {
  it.each([
    ['  GUA   Sha ', 'gua-sha'],
    ['guasha', 'gua-sha'],
    ['guā-shā', 'gua-sha'],
    ['ｇｕａ', 'gua-sha'],
    ['basics gua', 'gua-sha'],
    ['massage', 'gua-sha'],
    ['depuff', 'de-puff'],
    ['sculpt', 'de-puff'],
    ['creme', 'lip'],
    ['lips', 'lip'],
    ['brushes', 'lip'],
    ["don't", 'lip'],
    ['moisturiser', 'lip'],
    ['spf50+', 'sunscreen'],
    ['УХОД', 'cyrillic'],
  ])('finds "%s"', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it.each([
    ['eyeliner', { title: 'Winged liner' }],
    ['acne', { summary: 'For breakouts' }],
    ['wrinkles', { summary: 'Softens fine lines' }],
    ['color', { title: 'Colour correcting' }],
    ['colou', { title: 'Colour correcting' }],
    ['glass', { title: 'The “glass skin” look' }],
    ['pregnancy', { caution: 'Skip this if you are pregnant.' }],
  ])('finds "%s" in a lesson with %j', (query, fields) => {
    const index = createSearchIndex([{ lesson: createTestLesson(fields) }]);

    expect(searchLessons(index, query)).toHaveLength(1);
  });

  it('ranks a title match above a match in the steps', () => {
    expect(searchIds('sunscreen')).toEqual(['sunscreen', 'lip']);
  });

  it('finds a word that the query splits in two', () => {
    expect(searchIds('sun screen')).toEqual(['sunscreen', 'lip']);
  });

  it.each(['gua lip', 'aha', 'uff'])('finds nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('returns every item in index order for a blank query', () => {
    expect(searchIds('  ')).toEqual(['lip', 'gua-sha', 'de-puff', 'sunscreen', 'cyrillic']);
  });

  it('treats regular expression syntax as a separator', () => {
    const syntax = fc.string({ unit: fc.constantFrom(...Array.from('\\^$.*+?()[]{}|/-')), maxLength: 20 });

    fc.assert(
      fc.property(syntax, syntax, (prefix, suffix) => {
        expect(searchIds(`${prefix}morning${suffix}`)).toEqual(['de-puff']);
      }),
      { seed: 1 },
    );
  });
});
