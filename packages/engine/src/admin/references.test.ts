import { describe, expect, it } from 'vitest';
import { removeReferences } from './references';
import { createDraftLesson, createDraftLook, createDraftTip } from './testing/content-fixtures';

const ids = new Set(['deleted']);

describe('removeReferences', () => {
  it('removes a deleted product from a lesson', () => {
    const lesson = createDraftLesson({ productIds: ['deleted', 'kept'] });

    expect(removeReferences(lesson, { kind: 'products', ids })).toMatchObject({ productIds: ['kept'] });
  });

  it('unlinks a deleted lesson from a tip', () => {
    const tip = createDraftTip({ lessonId: 'deleted' });

    expect(removeReferences(tip, { kind: 'lessons', ids })).toMatchObject({ lessonId: null });
  });

  it.each([
    [['deleted'], false],
    [['deleted', 'kept'], true],
  ])('sets published for a look with archetypes %j to %s', (archetypeIds, expectedPublished) => {
    const look = createDraftLook({ archetypeIds, published: true });

    expect(removeReferences(look, { kind: 'archetypes', ids })?.published).toBe(expectedPublished);
  });

  it('returns null when the id belongs to another kind', () => {
    const lesson = createDraftLesson({ productIds: ['deleted'] });

    expect(removeReferences(lesson, { kind: 'archetypes', ids })).toBeNull();
  });
});
