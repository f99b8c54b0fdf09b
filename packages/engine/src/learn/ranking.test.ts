import { describe, expect, it } from 'vitest';
import type { Lesson } from '../schemas/lesson';
import { listMatchReasons, rankLessons, scoreLesson, type RankingCriteria } from './ranking';
import { createTestLesson } from './testing/lesson-fixtures';

const CRITERIA: RankingCriteria = {
  archetypeId: 'soft-autumn',
  skinType: 'dry',
  skillLevel: 'intermediate',
  goals: ['hydration', 'sculpting'],
};

function rankIds(lessons: Partial<Lesson>[]) {
  return rankLessons(lessons.map(createTestLesson), CRITERIA).map(({ lesson }) => lesson.id);
}

describe('scoreLesson', () => {
  it.each<[string, Partial<Lesson>, number]>([
    ['no match', {}, 0],
    ['a listed archetype', { archetypeIds: ['soft-autumn'] }, 2],
    ['an empty archetype list', { archetypeIds: [] }, 2],
    ['an equal level', { level: 'intermediate' }, 2],
    ['one shared goal', { goals: ['hydration', 'clear_skin'] }, 1],
    ['two shared goals', { goals: ['sculpting', 'hydration'] }, 2],
    ['every match', { archetypeIds: [], level: 'intermediate', goals: ['sculpting', 'hydration'] }, 6],
  ])('scores %s', (_name, overrides, expectedScore) => {
    const lesson = createTestLesson({ archetypeIds: ['cool-winter'], ...overrides });

    expect(scoreLesson(lesson, CRITERIA).score).toBe(expectedScore);
  });

  it('gives no archetype score to a targeted lesson before the first scan', () => {
    const lesson = createTestLesson({ archetypeIds: ['soft-autumn'] });

    expect(scoreLesson(lesson, { ...CRITERIA, archetypeId: null }).score).toBe(0);
  });
});

describe('rankLessons', () => {
  it('ranks a higher score above a matching skin type', () => {
    expect(
      rankIds([
        { id: 'a', skinTypes: ['dry'] },
        { id: 'b', skinTypes: ['oily'], goals: ['hydration'] },
      ]),
    ).toEqual(['b', 'a']);
  });

  it('breaks a tie by skin type', () => {
    expect(rankIds([{ id: 'a', skinTypes: ['oily'] }, { id: 'b' }, { id: 'c', skinTypes: ['dry'] }])).toEqual(
      ['c', 'b', 'a'],
    );
  });

  it('breaks a tie in favor of a listed archetype', () => {
    expect(rankIds([{ id: 'a' }, { id: 'b', archetypeIds: ['soft-autumn'] }])).toEqual(['b', 'a']);
  });

  it.each([[['a', 'b', 'c']], [['c', 'a', 'b']], [['c', 'b', 'a']]])('ignores the input order %j', (ids) => {
    expect(rankIds(ids.map((id) => ({ id })))).toEqual(['a', 'b', 'c']);
  });
});

describe('listMatchReasons', () => {
  it('names the archetype, goals, skin type and level', () => {
    const lesson = createTestLesson({
      archetypeIds: ['soft-autumn'],
      goals: ['hydration', 'sculpting'],
      skinTypes: ['dry'],
      level: 'intermediate',
    });

    expect(listMatchReasons(scoreLesson(lesson, CRITERIA), 'Soft Autumn')).toEqual([
      'Suits Soft Autumn',
      'Your goals: hydration, sculpting',
      'For dry skin',
      'At your level',
    ]);
  });

  it('does not present a lesson for everyone as an archetype match', () => {
    expect(listMatchReasons(scoreLesson(createTestLesson(), CRITERIA), 'Soft Autumn')).toEqual([]);
  });
});
