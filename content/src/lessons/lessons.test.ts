import { filterContentForAge } from '@tonelle/engine/members/age-rules';
import { detectActives, detectProductActives } from '@tonelle/engine/routine/actives';
import { lessonSchema, type Lesson } from '@tonelle/engine/schemas/lesson';
import {
  GOALS,
  SEASONAL_ARCHETYPE_IDS,
  SKILL_LEVELS,
  SKIN_TYPES,
  type LessonKind,
} from '@tonelle/engine/schemas/vocabulary';
import { describe, expect, it } from 'vitest';
import { STARTER_CONTENT } from '../starter-content';

const { lessons, products, archetypes } = STARTER_CONTENT;
const AGING_TERM_PATTERN = /\baging|wrinkle|fine[ _]lines|retin(ol|al|oid)|collagen|mature|youthful/gi;

function listLessons(kind: LessonKind) {
  return lessons.filter((lesson) => lesson.kind === kind);
}

function listRecommendedActives({ steps, productIds }: Lesson) {
  return [
    ...steps.flatMap(({ text }) => detectActives(text)),
    ...products.filter(({ id }) => productIds.includes(id)).flatMap(detectProductActives),
  ];
}

describe('starter lessons', () => {
  it.each(lessons)('$id satisfies the lesson schema', (lesson) => {
    expect(lessonSchema.parse(lesson)).toEqual(lesson);
  });

  it('have unique ids', () => {
    expect(new Set(lessons.map((lesson) => lesson.id)).size).toBe(lessons.length);
  });

  it.each([
    ['epic', 18],
    ['massage', 6],
    ['article', 14],
  ] as const)('of kind %s number %d', (kind, expectedCount) => {
    expect(listLessons(kind)).toHaveLength(expectedCount);
  });

  it('reference only starter products', () => {
    const productIds = new Set(products.map((product) => product.id));

    expect(lessons.flatMap((lesson) => lesson.productIds).filter((id) => !productIds.has(id))).toEqual([]);
  });

  it('reference only starter archetypes', () => {
    const archetypeIds = new Set(archetypes.map((archetype) => archetype.id));

    expect(lessons.flatMap((lesson) => lesson.archetypeIds).filter((id) => !archetypeIds.has(id))).toEqual(
      [],
    );
  });

  it('credit no named author', () => {
    const credits = new Set(lessons.map((lesson) => `${lesson.authorName}${lesson.authorRole}`));

    expect([...credits]).toEqual(['Tonelle starter guide']);
  });

  it('include only Epics of 10 to 15 minutes', () => {
    const outliers = listLessons('epic').filter(({ durationMin }) => durationMin < 10 || durationMin > 15);

    expect(outliers.map((lesson) => lesson.id)).toEqual([]);
  });

  it('include an Epic for every level', () => {
    expect(new Set(listLessons('epic').map((lesson) => lesson.level))).toEqual(new Set(SKILL_LEVELS));
  });

  it('include an Epic for every goal', () => {
    expect(new Set(listLessons('epic').flatMap((lesson) => lesson.goals))).toEqual(new Set(GOALS));
  });

  it('include an Epic for every archetype', () => {
    const archetypeIds = listLessons('epic').flatMap((lesson) => lesson.archetypeIds);

    expect(new Set(archetypeIds)).toEqual(new Set(SEASONAL_ARCHETYPE_IDS));
  });

  it('include an article for every skin type', () => {
    expect(new Set(listLessons('article').flatMap((lesson) => lesson.skinTypes))).toEqual(
      new Set(SKIN_TYPES),
    );
  });

  it.each(['muscle tension', 'lymphatic drainage', 'fascial release', 'gua sha'])(
    'include a massage for %s',
    (technique) => {
      const descriptions = listLessons('massage').map((lesson) => `${lesson.title} ${lesson.summary}`);

      expect(descriptions.join(' ').toLowerCase()).toContain(technique);
    },
  );

  it('recommend no active in the teenage skin article that a teenager’s routine withholds', () => {
    const articles = lessons.filter(({ id }) => id === 'teenage-skin');

    expect(articles.map(listRecommendedActives)).toEqual([[]]);
  });

  it('caution a teenager wherever they recommend a harsh active', () => {
    const harshLessons = filterContentForAge(STARTER_CONTENT, '13-17').lessons.filter(
      (lesson) => listRecommendedActives(lesson).length > 0,
    );

    expect(harshLessons.filter(({ caution }) => !caution.includes('under 18')).map(({ id }) => id)).toEqual(
      [],
    );
  });

  it.each(['lessons', 'tips'] as const)('never mention aging in the %s that a teenager sees', (kind) => {
    const visibleText = JSON.stringify(filterContentForAge(STARTER_CONTENT, '13-17')[kind]);

    expect(visibleText.match(AGING_TERM_PATTERN)).toBeNull();
  });
});
